import {offsetCoordinates} from '@gilnoon/domain';

import {SAMPLE_POSITIONS} from '../../../dev/sampleMap';
import {getSamplePlace} from '../../../dev/standIns/backend/samplePlaces';
import type {BackendMode} from '../../../dev/standIns/phoneState';
import type {PhoneDriver} from '../PhoneDriver';
import type {ScreenState, ScreenStates} from '../ScreenState';

const LIBRARY = 'Gangnam Library';

function createState(
  destination: string,
  getExpectedText: (phone: PhoneDriver) => string,
  conditions?: ScreenState['conditions'],
): ScreenState {
  return {
    conditions,
    async arrange(phone) {
      await phone.openRouteSetup(destination);
      await phone.waitForText(getExpectedText(phone));
    },
  };
}

/** The backend changes its mode after the search for the destination. */
function createBackendState(
  backendMode: BackendMode,
  getExpectedText: (phone: PhoneDriver) => string,
): ScreenState {
  return {
    async arrange(phone) {
      await phone.openPlace(LIBRARY);
      await phone.setConditions({backendMode});
      await phone.press(phone.t('place:goHere'));
      await phone.waitForText(getExpectedText(phone));
    },
  };
}

function pressRow(phone: PhoneDriver, action: string): Promise<void> {
  return phone.press(new RegExp(`${action}$`));
}

async function savePlace(
  phone: PhoneDriver,
  englishName: string,
): Promise<void> {
  await phone.openPlace(englishName);
  await phone.press(phone.t('place:save'));
  await phone.press(phone.t('back'));
}

async function startAt(phone: PhoneDriver, englishName: string): Promise<void> {
  await phone.openPlace(englishName);
  await phone.press(phone.t('place:startHere'));
}

async function pickPlace(
  phone: PhoneDriver,
  englishName: string,
): Promise<void> {
  const name = phone.getPlaceName(englishName);
  await phone.typeText(name);
  await phone.press(new RegExp(`^${name}(,|$)`));
}

export default {
  summary: createState(LIBRARY, ({t}) => t('routeSetup:summary.stairs')),
  entranceUnknown: createState('Sky Garden', ({t}) =>
    t('routeSetup:note.entranceUnknown'),
  ),
  unmarkedCrossing: createState('Willow Bakery', ({t}) =>
    t('routeSetup:note.unmarkedCrossing', {count: 1}),
  ),
  speechUnavailable: createState(
    LIBRARY,
    ({t}) => t('settings:speechUnavailable.no_voice'),
    {speechAvailability: 'no_voice'},
  ),
  outsideServiceAreas: createState(
    'Busan Sea Library',
    ({t}) => t('routeSetup:problem.both_outside.body'),
    {position: SAMPLE_POSITIONS.busan},
  ),
  noRoute: createState('Sinchon Welfare Center', ({t}) =>
    t('routeSetup:problem.no_route.title'),
  ),
  alreadyThere: createState(
    'Zelkova Coffee',
    ({t}) => t('routeSetup:problem.already_there.title'),
    {
      position: offsetCoordinates(getSamplePlace('Zelkova Coffee'), 240, 6),
    },
  ),
  waitingForFix: createState(
    LIBRARY,
    ({t}) => t('routeSetup:problem.waiting_for_fix.title'),
    {accuracyM: 80},
  ),
  locationBlocked: createState(
    LIBRARY,
    ({t}) => t('routeSetup:problem.location_blocked.body'),
    {locationAccess: 'denied'},
  ),
  loading: createBackendState('slow', ({t}) => t('routeSetup:loading')),
  offline: createBackendState('offline', ({t}) =>
    t('routeSetup:problem.offline.title'),
  ),
  serverBusy: {
    async arrange(phone) {
      await phone.page.evaluate(() => {
        window.preview.services.api.fetchRoute = () =>
          Promise.reject(new Error('fetchRoute failed.'));
      });
      await phone.openRouteSetup(LIBRARY);
      await phone.waitForText(phone.t('routeSetup:problem.server_busy.title'));
    },
  },
  inferredSidewalk: {
    async arrange(phone) {
      await phone.page.evaluate(() => {
        const {api} = window.preview.services;
        const {fetchRoute} = api;
        api.fetchRoute = async request => {
          const route = await fetchRoute(request);
          route.steps[1].pathKind = 'inferred_sidewalk';
          return route;
        };
      });
      await phone.openRouteSetup(LIBRARY);
      await phone.waitForText(phone.t('routeSetup:note.inferredSidewalk'));
    },
  },
  samePosition: {
    async arrange(phone) {
      await startAt(phone, 'Willow Bakery');
      await phone.press(phone.t('routeSetup:remedy.chooseDestination'));
      await pickPlace(phone, 'Willow Bakery');
      await phone.waitForText(
        phone.t('routeSetup:problem.same_position.title'),
      );
    },
  },
  noDestination: {
    async arrange(phone) {
      await startAt(phone, LIBRARY);
      await phone.waitForText(
        phone.t('routeSetup:problem.no_destination.title'),
      );
    },
  },
  farFromStart: {
    async arrange(phone) {
      await startAt(phone, 'Sky Garden');
      await phone.press(phone.t('routeSetup:remedy.chooseDestination'));
      await pickPlace(phone, 'Underground Bookshop');
      await phone.waitForText(phone.t('routeSetup:remedy.routeFromHere'));
    },
  },
  choosingStart: {
    async arrange(phone) {
      await savePlace(phone, 'Spring Pharmacy');
      await phone.openRouteSetup(LIBRARY);
      await pressRow(phone, phone.t('routeSetup:start.change'));
      await phone.waitForText(phone.t('routeSetup:picker.exits'));
    },
  },
  choosingDestination: {
    async arrange(phone) {
      await startAt(phone, LIBRARY);
      await phone.press(phone.t('routeSetup:remedy.chooseDestination'));
      await phone.waitForText(phone.t('routeSetup:picker.hint'));
    },
  },
  choosingEntrance: {
    async arrange(phone) {
      await phone.openRouteSetup(LIBRARY);
      await pressRow(phone, phone.t('routeSetup:destination.changeEntrance'));
      await phone.waitForText(phone.t('routeSetup:destination.entranceTitle'));
    },
  },
  stepPreview: {
    async arrange(phone) {
      await phone.openRouteSetup('Sky Garden');
      await phone.press(/^Preview \d+ steps$|단계 미리 보기$/);
      await phone.waitForText(phone.t('routeSetup:steps.readAloud'));
    },
  },
} satisfies ScreenStates;
