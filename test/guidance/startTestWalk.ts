import {createStore} from 'jotai/vanilla';

import {BackendError} from '@/api/BackendApi';
import {guidanceViewAtom} from '@/atoms/guidance';
import {locationAccessAtom} from '@/atoms/position';
import {settingsAtom} from '@/atoms/settings';
import type {GuidancePlan} from '@/guidance/GuidancePlan';
import {createGuidanceController} from '@/guidance/createGuidanceController';
import {
  createRouteLine,
  getChordBearingDeg,
  getCoordinatesAt,
} from '@/guidance/route/routeLine';
import {createI18n} from '@/i18n/createI18n';
import {createPositionTracker} from '@/position/createPositionTracker';
import {createSpeechQueue} from '@/speech/createSpeechQueue';
import {
  DEFAULT_SETTINGS,
  type Settings,
  offsetCoordinates,
} from '@gilnoon/domain';

import type {PhoneConditions} from '../../dev/standIns/phoneState';
import {type FakePhoneOptions, createFakePhone} from '../fakes/createFakePhone';

export interface TestWalkOptions extends FakePhoneOptions {
  settings?: Partial<Settings>;
}

interface Movement {
  speedMps?: number;
  /** A GPS error that is added to each fix. */
  error?: {bearingDeg: number; distanceM: number};
}

export function advanceSeconds(seconds: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

/** Builds guidance without React on a fake phone, and waits for the first fix. Rerouting fails unless `fetchRoute` is mocked. */
export async function launchGuidance({
  settings,
  ...options
}: TestWalkOptions = {}) {
  jest.useFakeTimers({doNotFake: ['nextTick']});
  jest.clearAllTimers();
  const fetchRoute = jest
    .fn()
    .mockRejectedValue(new BackendError('offline', 'No network'));
  const phone = createFakePhone({...options, backend: {fetchRoute}});
  const {services} = phone;
  const store = createStore();
  store.set(settingsAtom, {...DEFAULT_SETTINGS, ...settings});
  store.set(locationAccessAtom, 'granted');
  createPositionTracker({services, store});
  const speechQueue = createSpeechQueue({services, store});
  const i18n = createI18n(services.device.language);
  const controller = createGuidanceController({
    services,
    store,
    i18n,
    speechQueue,
  });
  await advanceSeconds(0);
  return {
    ...phone,
    store,
    controller,
    speechQueue,
    fetchRoute,
    getView: () => store.get(guidanceViewAtom),
    getVibrations: () => phone.log.getTexts('vibration'),
    getSpeech: (pattern = /./) =>
      phone.log.getTexts('speech').filter(text => pattern.test(text)),
    /** Changes what the devices report, for `seconds` fixes. */
    async hold(conditions: Partial<PhoneConditions>, seconds = 1) {
      phone.state.update(conditions);
      await advanceSeconds(seconds);
    },
  };
}

/** Starts guidance on `plan` and lets the first instruction finish. */
export async function startTestWalk(
  plan: GuidancePlan,
  options?: TestWalkOptions,
) {
  const app = await launchGuidance(options);
  const line = createRouteLine(plan.route.polyline);
  const hasCompass = app.state.get().headingDeg !== null;
  let offsetM = 0;

  function stride(
    courseDeg: number,
    speedMps: number,
    position: PhoneConditions['position'],
  ) {
    return app.hold({
      position,
      courseDeg,
      speedMps,
      headingDeg: hasCompass ? courseDeg : null,
    });
  }

  app.controller.start(plan);
  await advanceSeconds(10);
  return {
    ...app,
    /** Walks along the planned route, forward or back, to `targetM`. */
    async walkTo(targetM: number, {speedMps = 1.2, error}: Movement = {}) {
      while (offsetM !== targetM) {
        const previousM = offsetM;
        offsetM = Math.min(
          offsetM + speedMps,
          Math.max(offsetM - speedMps, targetM),
        );
        const position = offsetCoordinates(
          getCoordinatesAt(line, offsetM),
          error?.bearingDeg ?? 0,
          error?.distanceM ?? 0,
        );
        await stride(
          getChordBearingDeg(line, previousM, offsetM),
          speedMps,
          position,
        );
      }
    },
    /** Walks in a straight line at 1 m/s, regardless of the route. */
    async walkToward(bearingDeg: number, distanceM: number) {
      for (let walkedM = 0; walkedM < distanceM; walkedM++) {
        await stride(
          bearingDeg,
          1,
          offsetCoordinates(app.state.get().position!, bearingDeg, 1),
        );
      }
    },
    stand: (seconds: number) =>
      app.hold({speedMps: 0, courseDeg: null}, seconds),
  };
}
