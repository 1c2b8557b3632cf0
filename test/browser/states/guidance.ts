import type {PhoneDriver} from '../PhoneDriver';
import type {ScreenState, ScreenStates} from '../ScreenState';

const LIBRARY = 'Gangnam Library';
const SKY_GARDEN = 'Sky Garden';

/** The state after walking `distanceM` toward `destination`. */
function createWalkState(
  destination: string,
  distanceM: number,
  getExpectedText: (t: PhoneDriver['t']) => string,
): ScreenState {
  return {
    async arrange(phone) {
      await phone.startGuidance(destination);
      await phone.walkRoute(distanceM);
      await phone.waitForText(getExpectedText(phone.t));
    },
  };
}

/** The state that `act` leads to from the start of a walk. `act` returns the text to expect. */
function createStartedState(
  act: (phone: PhoneDriver) => Promise<string>,
): ScreenState {
  return {
    async arrange(phone) {
      await phone.startGuidance(LIBRARY);
      await phone.waitForText(await act(phone));
    },
  };
}

export default {
  instruction: createWalkState(SKY_GARDEN, 28, t => t('guidance:next.right')),
  turnNow: {
    async arrange(phone) {
      await phone.startGuidance(SKY_GARDEN);
      await phone.walkRoute(55);
      // The simulated walker has already turned; this is the heading before the corner.
      await phone.setConditions({headingDeg: 340});
      await phone.waitForText(phone.t('guidance:line.now'));
    },
  },
  crosswalk: createWalkState(LIBRARY, 38, t =>
    t('guidance:title.crosswalk.short'),
  ),
  unmarkedCrossing: createWalkState('Willow Bakery', 258, t =>
    t('guidance:detail.noCrosswalk'),
  ),
  sideStreet: createWalkState('Willow Bakery', 160, t =>
    t('guidance:title.side_street.short'),
  ),
  ramp: createWalkState(SKY_GARDEN, 196, t => t('guidance:title.ramp.short')),
  stairs: createWalkState(SKY_GARDEN, 266, t =>
    t('guidance:title.stairs.short'),
  ),
  elevator: createWalkState(SKY_GARDEN, 298, t =>
    t('guidance:title.elevator.short'),
  ),
  nearPlace: createWalkState('Cafe Ongi', 103, t =>
    t('guidance:detail.entranceUnknown'),
  ),
  arrived: createWalkState(LIBRARY, 124, t => t('guidance:title.arrived.full')),
  paused: createStartedState(async phone => {
    await phone.press(phone.t('guidance:controls.pause'));
    return phone.t('guidance:detail.warningsOnHold');
  }),
  offRoute: createStartedState(async phone => {
    await phone.leaveRoute(25);
    return phone.t('guidance:title.offRoute.full');
  }),
  rerouting: createStartedState(async phone => {
    await phone.setConditions({backendMode: 'slow'});
    await phone.leaveRoute(25);
    await phone.advanceTime(10_000);
    return phone.t('guidance:detail.rerouteRequesting');
  }),
  rerouteFailed: createStartedState(async phone => {
    await phone.setConditions({backendMode: 'offline'});
    await phone.leaveRoute(25);
    await phone.advanceTime(10_000);
    return phone.t('guidance:detail.rerouteFailed', {count: 0}).split('.')[0];
  }),
  locationUncertain: createStartedState(async phone => {
    await phone.setConditions({accuracyM: 80});
    return phone.t('guidance:line.uncertain');
  }),
  headingUnavailable: {
    ...createStartedState(async phone =>
      phone.t('guidance:detail.headingUnavailable'),
    ),
    conditions: {headingDeg: null},
  },
  confirmEnd: createStartedState(async phone => {
    await phone.press(phone.t('guidance:controls.end'));
    return phone.t('guidance:endSheet.title');
  }),
  resumeAfterRestart: createStartedState(async phone => {
    await phone.restart();
    return phone.t('guidance:resumeSheet.title');
  }),
} satisfies ScreenStates;
