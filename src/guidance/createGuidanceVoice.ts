import type {i18n as I18n} from 'i18next';

import type {Clock, Unsubscribe} from '@/services/platform';
import type {
  Utterance,
  UtteranceKind,
  UtterancePlayer,
} from '@/speech/SpeechQueue';
import {composeMessage} from '@/speech/phrases/composeMessage';

import type {GuidanceMessage} from './engine/GuidanceMessage';
import type {GuidanceState} from './engine/GuidanceState';

const UTTERANCE_KINDS: Record<GuidanceMessage['type'], UtteranceKind> = {
  hazard: 'hazard',
  turn: 'turn',
  off_route: 'off_route',
  location_uncertain: 'location_uncertain',
  location_recovered: 'location_recovered',
  arrival: 'arrival',
  near_destination: 'arrival',
  route: 'route',
  road: 'route',
  next_instruction: 'instruction',
  current_instruction: 'instruction',
  repeat: 'instruction',
  wrong_way: 'instruction',
  way_back: 'instruction',
  destination_direction: 'instruction',
  side_street: 'side_street',
  reroute_failed: 'notice',
  route_unchanged: 'notice',
  back_on_route: 'notice',
  pause_reminder: 'notice',
  heading_unavailable: 'heading',
  progress: 'progress',
};

/** No event tells that a phone call has ended, so refused speech is retried at this interval. */
const RETRY_INTERVAL_MS = 2000;

export interface GuidanceVoice {
  speak(messages: GuidanceMessage[]): void;
  /** Drops everything that guidance has queued or is saying. */
  silence(): void;
  stopRetrying(): void;
}

interface Dependencies {
  player: UtterancePlayer;
  clock: Clock;
  i18n: I18n;
  getState(): GuidanceState;
  onRetry(): void;
  onSpoken(message: GuidanceMessage): void;
}

/** Turns the engine's messages into utterances that are composed when they start to play. */
export function createGuidanceVoice({
  player,
  clock,
  i18n,
  getState,
  onRetry,
  onSpoken,
}: Dependencies): GuidanceVoice {
  const ownUtterances = new WeakSet<Utterance>();
  let cancelRetry: Unsubscribe | null = null;

  function stopRetrying(): void {
    cancelRetry?.();
    cancelRetry = null;
  }

  function createUtterance(message: GuidanceMessage): Utterance {
    const {route} = getState();
    let nextMessage = message;
    const utterance: Utterance = {
      kind: UTTERANCE_KINDS[message.type],
      subject: getSubject(message),
      compose() {
        const current = nextMessage;
        // After an interruption, only the road of an introduction is still news.
        if (message.type === 'route') {
          nextMessage = {type: 'road'};
        }
        // A message about the previous route is out of date.
        return getState().route === route
          ? composeMessage(i18n, getState(), current)
          : null;
      },
      onEnd(outcome) {
        if (outcome === 'refused') {
          cancelRetry ??= clock.setTimeout(() => {
            cancelRetry = null;
            onRetry();
          }, RETRY_INTERVAL_MS);
        }
        onSpoken(message);
      },
    };
    ownUtterances.add(utterance);
    return utterance;
  }

  return {
    speak: messages => player.enqueue(messages.map(createUtterance)),
    silence() {
      stopRetrying();
      player.cancel(utterance => ownUtterances.has(utterance));
    },
    stopRetrying,
  };
}

/** Calls about different steps must not replace each other. */
function getSubject(message: GuidanceMessage): string | undefined {
  if (message.type === 'hazard') {
    return message.calls.map(({step}) => step.index).join();
  }
  return 'step' in message ? String(message.step.index) : undefined;
}
