import type {PhoneDriver} from '../PhoneDriver';
import type {ScreenStates} from '../ScreenState';

async function openSettingsPage(
  phone: PhoneDriver,
  label: string,
  expectedText: string,
): Promise<void> {
  await phone.openTab('Settings');
  await phone.press(label);
  await phone.waitForText(expectedText);
}

export default {
  main: {
    async arrange(phone) {
      await phone.openTab('Settings');
      await phone.waitForText(phone.t('settings:preview'));
    },
  },
  failures: {
    conditions: {speechAvailability: 'no_voice'},
    async arrange(phone) {
      await phone.page.evaluate(() => {
        window.preview.services.keyValueStore.setString = () => {
          throw new Error('The storage is full.');
        };
      });
      await openSettingsPage(
        phone,
        phone.t('settings:mapVisible.title'),
        phone.t('settings:saveFailed'),
      );
    },
  },
  vibrationPatterns: {
    arrange: phone =>
      openSettingsPage(
        phone,
        phone.t('settings:patterns.open'),
        phone.t('settings:patterns.introduction'),
      ),
  },
  serviceAreas: {
    arrange: phone =>
      openSettingsPage(
        phone,
        phone.t('settings:serviceAreas.title'),
        phone.t('settings:serviceAreas.current'),
      ),
  },
  about: {
    arrange: phone =>
      openSettingsPage(
        phone,
        phone.t('settings:about.title'),
        phone.t('settings:about.limits.title'),
      ),
  },
} satisfies ScreenStates;
