import {SAMPLE_POSITIONS} from '../../../dev/sampleMap';
import type {PhoneDriver} from '../PhoneDriver';
import type {ScreenStates} from '../ScreenState';

const HOUR_MS = 60 * 60 * 1000;

async function showToilets(phone: PhoneDriver): Promise<void> {
  await phone.press(phone.t('category.toilet'));
  await phone.waitForText(phone.getPlaceName('Park toilet'));
}

async function waitForCafes(phone: PhoneDriver): Promise<void> {
  await phone.waitForText(phone.getPlaceName('Zelkova Coffee'));
}

export default {
  locating: {
    conditions: {position: null},
    arrange: phone => phone.waitForText(phone.t('around:locating')),
  },
  loading: {
    conditions: {backendMode: 'slow'},
    arrange: phone => phone.getByLabel(phone.t('loading')).waitFor(),
  },
  list: {arrange: showToilets},
  stations: {
    async arrange(phone) {
      await phone.press(phone.t('category.subway'));
      await phone.waitForText(phone.getPlaceName('Gangnam Station'));
    },
  },
  categorySheet: {
    settings: {textScale: 1.5},
    async arrange(phone) {
      await phone.press(
        phone.t('around:categoryButton', {category: phone.t('category.cafe')}),
      );
      await phone.waitForText(phone.t('category.public'));
    },
  },
  nothingNearby: {
    conditions: {position: SAMPLE_POSITIONS.outskirts},
    arrange: phone => phone.waitForText(phone.t('around:emptyDetail')),
  },
  savedData: {
    async arrange(phone) {
      await waitForCafes(phone);
      await phone.setConditions({backendMode: 'offline', isForeground: false});
      await phone.advanceTime(3 * HOUR_MS);
      await phone.setConditions({isForeground: true});
      await phone.press(phone.t('around:refresh'));
      await phone.waitForText(
        phone.t('around:savedDataAge', {
          age: phone.t('around:ageHours', {hours: 3}),
        }),
      );
    },
  },
  unavailable: {
    conditions: {backendMode: 'offline'},
    arrange: phone => phone.waitForText(phone.t('around:unavailable')),
  },
  outsideServiceAreas: {
    conditions: {position: SAMPLE_POSITIONS.busan},
    arrange: phone => phone.waitForText(phone.t('around:outsideAreas.full')),
  },
  headingUnavailable: {
    conditions: {headingDeg: null},
    async arrange(phone) {
      await waitForCafes(phone);
      await phone.advanceTime(3000);
      await phone.waitForText(phone.t('place:headingUnavailable'));
    },
  },
  locationUncertain: {
    conditions: {accuracyM: 60},
    async arrange(phone) {
      await waitForCafes(phone);
      await phone.advanceTime(3000);
      await phone.waitForText(phone.t('place:locationUncertain'));
    },
  },
  mapOff: {settings: {mapVisible: false}, arrange: waitForCafes},
  noTiles: {hasTiles: false, arrange: showToilets},
  whereAmI: {
    async arrange(phone) {
      await phone.press(phone.t('around:whereAmI.button'));
      await phone.getByLabel(phone.t('around:whereAmI.dismiss')).waitFor();
    },
  },
  whereAmIPending: {
    conditions: {backendMode: 'slow'},
    async arrange(phone) {
      await phone.press(phone.t('around:whereAmI.button'));
      await phone.waitForText(phone.t('around:whereAmI.pending'));
    },
  },
  whereAmIOffline: {
    async arrange(phone) {
      await waitForCafes(phone);
      await phone.setConditions({backendMode: 'offline'});
      await phone.press(phone.t('around:whereAmI.button'));
      await phone.waitForText(phone.t('around:savedData'));
    },
  },
  whereAmIFailed: {
    conditions: {backendMode: 'offline'},
    async arrange(phone) {
      await phone.press(phone.t('around:whereAmI.button'));
      await phone.waitForText(phone.t('around:whereAmI.failed'));
    },
  },
  lastArrival: {
    async arrange(phone) {
      await phone.startGuidance('Gangnam Library');
      await phone.walkRoute();
      await phone.press(phone.t('guidance:controls.done'));
      await phone.waitForText(phone.t('around:arrival.repeat'));
    },
  },
} satisfies ScreenStates;
