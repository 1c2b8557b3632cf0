import type {PhoneDriver} from '../PhoneDriver';
import type {ScreenStates} from '../ScreenState';

async function openLibrary(phone: PhoneDriver): Promise<void> {
  await phone.openPlace('Gangnam Library');
  await phone.waitForText(phone.t('place:entrance.stepFree'));
}

export default {
  entrances: {arrange: openLibrary},
  entranceUnknown: {
    async arrange(phone) {
      await phone.openPlace('Corner Teahouse');
      await phone.waitForText(phone.t('place:entrance.unknown'));
    },
  },
  station: {
    async arrange(phone) {
      await phone.openPlace('Gangnam Station');
      await phone.waitForText(phone.t('place:entrance.stepsUnknown'));
    },
  },
  medianStop: {
    async arrange(phone) {
      await phone.openPlace('Neutinamu Junction');
      await phone.waitForText(phone.t('place:roadMedianWarning'));
    },
  },
  saved: {
    async arrange(phone) {
      await openLibrary(phone);
      await phone.press(phone.t('place:save'));
      await phone.getByLabel(phone.t('place:unsave')).waitFor();
    },
  },
  noLocation: {conditions: {locationAccess: 'denied'}, arrange: openLibrary},
} satisfies ScreenStates;
