import type {UtteranceOutcome} from '@/services/feedback';

import type {Announcer} from './Announcer';

/** Priority 1, in playing order. These interrupt every other kind, but not each other. */
export const ALERT_KINDS = [
  'location_recovered',
  'hazard',
  'turn',
  'off_route',
  'location_uncertain',
  'arrival',
] as const;

export type UtteranceKind =
  | (typeof ALERT_KINDS)[number]
  // Priority 2: played in order of arrival.
  | 'route'
  | 'instruction'
  | 'side_street'
  | 'notice'
  | 'heading'
  | 'confirmation'
  | 'announcement'
  | 'reading'
  // Priority 3: dropped unless the queue is idle.
  | 'progress';

export interface Utterance {
  kind: UtteranceKind;
  /** A new utterance replaces an unspoken one with the same `kind` and `subject`. */
  subject?: string;
  /** Called when the utterance starts to play. Returns `null` if it no longer applies. */
  compose(): string | null;
  /** Called after playing; not for an utterance that is replaced, dropped or canceled. */
  onEnd?(outcome: UtteranceOutcome): void;
}

export interface UtterancePlayer {
  /** Queues all of `utterances` before playing the most urgent one. */
  enqueue(utterances: Utterance[]): void;
  /** Removes the matching utterances, and stops the playing one if it matches. */
  cancel(isMatch: (utterance: Utterance) => boolean): void;
}

export interface SpeechQueue extends Announcer, UtterancePlayer {
  /** Checks the speech engine again and writes `speechAvailabilityAtom`. */
  checkAvailability(): Promise<void>;
}
