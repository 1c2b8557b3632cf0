import {
  arrivedPlanAtom,
  guidanceViewAtom,
  isArrivalSpeakingAtom,
  isGuidanceRunningAtom,
  resumablePlanAtom,
} from '@/atoms/guidance';
import {locationAccessAtom, locationFixAtom} from '@/atoms/position';
import type {Services} from '@/services/Services';

import type {GuidanceController} from './GuidanceController';
import type {GuidancePlan} from './GuidancePlan';
import {
  type GuidanceSession,
  type SessionDependencies,
  createGuidanceSession,
} from './createGuidanceSession';
import {type GuidanceState, isRunning} from './engine/GuidanceState';
import type {Transition} from './engine/Transition';
import {getGuidanceView, isSameView} from './getGuidanceView';
import {loadStoredPlan, removeStoredPlan, saveStoredPlan} from './storedPlan';

const STORE_INTERVAL_M = 20;

interface Dependencies extends SessionDependencies {
  services: SessionDependencies['services'] &
    Pick<Services, 'backgroundSession' | 'keyValueStore'>;
}

/** Owns the current session, its stored plan and the background service, and publishes the guidance atoms. */
export function createGuidanceController(
  dependencies: Dependencies,
): GuidanceController {
  const {services, store, i18n, speechQueue} = dependencies;
  const {backgroundSession, keyValueStore} = services;
  let session: GuidanceSession | null = null;
  let isBackgroundRefused = false;

  store.set(resumablePlanAtom, loadStoredPlan(keyValueStore)?.plan ?? null);

  function startSession(plan: GuidancePlan, offsetM: number | null): void {
    session?.dispose();
    isBackgroundRefused = false;
    store.set(resumablePlanAtom, null);
    store.set(arrivedPlanAtom, null);
    store.set(isArrivalSpeakingAtom, false);
    session = createGuidanceSession(
      dependencies,
      {plan, offsetM},
      {onTransition: publishTransition, onArrivalSpoken: stopBackground},
    );
    session.dispatch({type: 'start', fix: store.get(locationFixAtom)});
    startBackground(session);
  }

  async function startBackground(owner: GuidanceSession): Promise<void> {
    // Android kills an app that starts a location service without location access.
    const isStarted =
      store.get(locationAccessAtom) === 'granted' &&
      (await backgroundSession.start(
        {
          title: i18n.t('speech:notification.sessionTitle'),
          body: i18n.t('speech:notification.sessionBody'),
          channelName: i18n.t('speech:notification.sessionChannel'),
          repeatLabel: i18n.t('speech:notification.repeat'),
        },
        repeat,
      ));
    if (!store.get(isGuidanceRunningAtom)) {
      // Guidance ended while the service was starting.
      stopBackground();
    } else if (!isStarted && session === owner) {
      isBackgroundRefused = true;
      owner.dispatch({type: 'tick'});
      speechQueue.enqueue([
        {
          kind: 'notice',
          subject: 'background',
          compose: () =>
            store.get(isGuidanceRunningAtom)
              ? i18n.t('speech:notice.backgroundRefused')
              : null,
        },
      ]);
    }
  }

  /** After an arrival this waits for the message: without the service, Android refuses speech in the background. */
  function stopBackground(): void {
    store.set(isArrivalSpeakingAtom, false);
    backgroundSession.stop();
  }

  function publishTransition(
    {state}: Transition,
    previousState: GuidanceState,
  ): void {
    storeProgress(state, previousState);
    if (state.routeState === 'arrived' && isRunning(previousState)) {
      store.set(isArrivalSpeakingAtom, true);
      store.set(arrivedPlanAtom, state.plan);
    }
    if (
      state.routeState === 'ended' &&
      previousState.routeState !== 'arrived'
    ) {
      stopBackground();
    }
    const view = getGuidanceView(state, isBackgroundRefused);
    if (!isSameView(view, store.get(guidanceViewAtom))) {
      store.set(guidanceViewAtom, view);
    }
  }

  /** Writes every 20 m. Nothing of a finished walk is kept. */
  function storeProgress(
    state: GuidanceState,
    previousState: GuidanceState,
  ): void {
    const {plan, route, offsetM, match} = state;
    if (!isRunning(state)) {
      removeStoredPlan(keyValueStore);
    } else if (
      previousState.routeState === 'planned' ||
      (match !== null && previousState.match === null) ||
      route !== previousState.route ||
      Math.floor(offsetM / STORE_INTERVAL_M) !==
        Math.floor(previousState.offsetM / STORE_INTERVAL_M)
    ) {
      const hasCustomStart = plan.hasCustomStart && match === null;
      saveStoredPlan(keyValueStore, {plan: {...plan, hasCustomStart}, offsetM});
    }
  }

  function repeat(): void {
    session?.dispatch({type: 'repeat'});
  }

  return {
    start: plan => startSession(plan, null),
    pause: () => session?.dispatch({type: 'pause'}),
    resume: () => session?.dispatch({type: 'resume'}),
    repeat,
    end: () => session?.dispatch({type: 'end'}),
    resumeStoredPlan() {
      const stored = loadStoredPlan(keyValueStore);
      if (stored !== null) {
        startSession(stored.plan, stored.offsetM);
      }
    },
    discardStoredPlan() {
      removeStoredPlan(keyValueStore);
      store.set(resumablePlanAtom, null);
    },
  };
}
