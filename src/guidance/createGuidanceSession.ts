import type {i18n as I18n} from 'i18next';
import type {createStore} from 'jotai/vanilla';
import {match} from 'ts-pattern';

import {BackendError} from '@/api/BackendApi';
import {headingDegAtom, locationFixAtom} from '@/atoms/position';
import {settingsAtom} from '@/atoms/settings';
import type {Services} from '@/services/Services';
import type {Unsubscribe} from '@/services/platform';
import type {SpeechQueue} from '@/speech/SpeechQueue';
import type {Coordinates} from '@gilnoon/domain';

import type {GuidancePlan} from './GuidancePlan';
import {createGuidanceVoice} from './createGuidanceVoice';
import type {
  Conditions,
  GuidanceAction,
  GuidanceEffect,
} from './engine/GuidanceEvent';
import {
  type GuidanceState,
  createGuidanceState,
  isRunning,
} from './engine/GuidanceState';
import type {Transition} from './engine/Transition';
import {getNextDeadlineMs, reduceGuidance} from './engine/reduceGuidance';
import {fetchRouteToPlace} from './fetchRouteToPlace';

export interface SessionDependencies {
  services: Pick<
    Services,
    'api' | 'appState' | 'clock' | 'notifications' | 'vibration'
  >;
  store: ReturnType<typeof createStore>;
  i18n: I18n;
  speechQueue: SpeechQueue;
}

export interface SessionListener {
  onTransition(transition: Transition, previousState: GuidanceState): void;
  onArrivalSpoken(): void;
}

export interface GuidanceSession {
  dispatch(action: GuidanceAction): void;
  /** Stops the session's speech, timer and subscriptions. */
  dispose(): void;
}

/** Runs the engine for one walk: feeds it fixes, headings and time, and carries out its effects. */
export function createGuidanceSession(
  {services, store, i18n, speechQueue}: SessionDependencies,
  {plan, offsetM}: {plan: GuidancePlan; offsetM: number | null},
  listener: SessionListener,
): GuidanceSession {
  const {api, appState, clock, notifications, vibration} = services;
  let state = createGuidanceState(plan, getConditions(), offsetM);
  let cancelTimer: Unsubscribe | null = null;
  let request: AbortController | null = null;

  const voice = createGuidanceVoice({
    player: speechQueue,
    clock,
    i18n,
    getState: () => state,
    onRetry: () => dispatch({type: 'speech_retry'}),
    onSpoken({type}) {
      if (type === 'arrival') {
        voice.stopRetrying();
        listener.onArrivalSpoken();
      }
    },
  });

  const subscriptions = [
    store.sub(locationFixAtom, () => {
      const fix = store.get(locationFixAtom);
      dispatch(fix === null ? {type: 'tick'} : {type: 'fix', fix});
    }),
    store.sub(headingDegAtom, () => dispatch({type: 'tick'})),
  ];

  function getConditions(): Conditions {
    return {
      nowMs: clock.now(),
      headingDeg: store.get(headingDegAtom),
      isForeground: appState.isForeground(),
      settings: store.get(settingsAtom),
    };
  }

  function dispatch(action: GuidanceAction): void {
    const previousState = state;
    const transition = reduceGuidance(state, {
      ...action,
      conditions: getConditions(),
    });
    state = transition.state;
    if (state === previousState) {
      return;
    }
    releaseResources(previousState);
    scheduleTick();
    transition.effects.forEach(runEffect);
    voice.speak(
      transition.effects.flatMap(effect =>
        effect.type === 'speak' ? effect.message : [],
      ),
    );
    listener.onTransition(transition, previousState);
  }

  function scheduleTick(): void {
    const deadlineMs = getNextDeadlineMs(state);
    cancelTimer?.();
    cancelTimer =
      deadlineMs === null
        ? null
        : clock.setTimeout(
            () => dispatch({type: 'tick'}),
            deadlineMs - clock.now(),
          );
  }

  function releaseResources(previousState: GuidanceState): void {
    if (previousState.reroute !== null && state.reroute === null) {
      request?.abort();
      notifications.cancelOffRouteAlert();
    }
    if (!isRunning(state)) {
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    }
  }

  function runEffect(effect: GuidanceEffect): void {
    match(effect)
      .with({type: 'confirm'}, ({control}) => {
        voice.silence();
        speechQueue.confirm(i18n.t(`speech:control.${control}`));
      })
      .with({type: 'vibrate'}, ({pattern}) => {
        if (store.get(settingsAtom).vibration) {
          vibration.vibrate(pattern);
        }
      })
      .with({type: 'notify_off_route'}, () =>
        notifications.showOffRouteAlert({
          title: i18n.t('speech:notification.offRouteTitle'),
          body: i18n.t('speech:notification.offRouteBody'),
          channelName: i18n.t('speech:notification.offRouteChannel'),
        }),
      )
      .with({type: 'request_route'}, ({requestId, start}) =>
        requestRoute(requestId, start),
      )
      // Messages are queued together, so that the most urgent one plays first.
      .with({type: 'speak'}, () => {})
      .exhaustive();
  }

  function requestRoute(requestId: number, start: Coordinates): void {
    const {place, entrance} = state.plan;
    request = new AbortController();
    fetchRouteToPlace(api, {start, place, entrance}, request.signal).then(
      route => dispatch({type: 'reroute_succeeded', requestId, route}),
      (error: unknown) => {
        const code = error instanceof BackendError ? error.code : 'offline';
        dispatch({type: 'reroute_failed', requestId, code});
      },
    );
  }

  return {
    dispatch,
    dispose() {
      const previousState = state;
      state = reduceGuidance(state, {
        type: 'end',
        conditions: getConditions(),
      }).state;
      releaseResources(previousState);
      scheduleTick();
      voice.silence();
    },
  };
}
