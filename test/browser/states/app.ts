import type {ScreenStates} from '../ScreenState';

export default {
  launch: {
    // The real state lasts a few frames. A check that reports no result holds it.
    async arrange(phone) {
      await phone.page.evaluate(() => {
        window.preview.services.permissions.checkLocationAccess = async () =>
          null as never;
      });
      await phone.setConditions({isForeground: false});
      await phone.setConditions({isForeground: true});
      await phone.waitForText(phone.t('appName'));
    },
  },
  unexpectedError: {
    async arrange(phone) {
      await phone.page.evaluate(() => {
        window.preview.services.keepAwake.acquire = () => {
          throw new Error('keepAwake.acquire failed.');
        };
      });
      await phone.startGuidance('Gangnam Library');
      await phone.waitForText(phone.t('error.title'));
    },
  },
} satisfies ScreenStates;
