import type {SpeechEngine, UtteranceOutcome} from '@/services/feedback';
import type {Clock, Unsubscribe} from '@/services/platform';

import {ALERT_KINDS, type Utterance, type UtterancePlayer} from './SpeechQueue';
import {estimateUtteranceMs} from './utteranceDuration';

/** The watchdog allows for a voice at half the estimated speed that is also slow to start. */
const WATCHDOG_FACTOR = 2;
const WATCHDOG_MARGIN_MS = 2000;

const HEARD_RATIO = 0.8;

interface Playback {
  utterance: Utterance;
  /** From this time on, the utterance counts as heard if it is interrupted. */
  heardAtMs: number;
  deadlineMs: number;
  cancelWatchdog: Unsubscribe;
}

interface Dependencies {
  engine: Pick<SpeechEngine, 'speak' | 'stop'>;
  clock: Clock;
  getRate(): number;
}

/** Plays one utterance at a time, by the priorities of `UtteranceKind`. */
export function createUtterancePlayer({
  engine,
  clock,
  getRate,
}: Dependencies): UtterancePlayer {
  let pending: Utterance[] = [];
  let playback: Playback | null = null;
  const replayedAlerts = new WeakSet<Utterance>();

  function playNext(): void {
    while (playback === null && pending.length > 0) {
      const [utterance, ...rest] = pending;
      pending = rest;
      const text = utterance.compose();
      if (text !== null) {
        play(utterance, text);
      }
    }
  }

  function play(utterance: Utterance, text: string): void {
    const rate = getRate();
    const durationMs = estimateUtteranceMs(text, rate);
    const timeoutMs = durationMs * WATCHDOG_FACTOR + WATCHDOG_MARGIN_MS;
    const started: Playback = {
      utterance,
      heardAtMs: clock.now() + durationMs * HEARD_RATIO,
      deadlineMs: clock.now() + timeoutMs,
      cancelWatchdog: clock.setTimeout(() => abandon(started), timeoutMs),
    };
    playback = started;
    engine.speak(text, rate).then(outcome => {
      if (outcome === 'stopped' && playback === started) {
        replayAlert(started);
      }
      finish(started, outcome);
    });
  }

  /** TalkBack stops the speech of other apps when it speaks. An alert that it cut off gets one more try. */
  function replayAlert({utterance}: Playback): void {
    if (isAlert(utterance) && !replayedAlerts.has(utterance)) {
      replayedAlerts.add(utterance);
      pending = [utterance, ...pending];
    }
  }

  function finish(ended: Playback, outcome: UtteranceOutcome): void {
    if (playback !== ended) {
      return;
    }
    ended.cancelWatchdog();
    playback = null;
    ended.utterance.onEnd?.(outcome);
    playNext();
  }

  function abandon(stalled: Playback): void {
    if (playback === stalled) {
      engine.stop();
      finish(stalled, 'stopped');
    }
  }

  function interrupt(interrupted: Playback): void {
    interrupted.cancelWatchdog();
    playback = null;
    engine.stop();
  }

  function addPending(utterance: Utterance): void {
    pending = [
      ...pending.filter(other => !hasSameTopic(other, utterance)),
      utterance,
    ];
  }

  /** An interrupted priority 2 utterance is composed again after the alert, unless it was nearly over or a newer one replaces it. */
  function yieldToAlert(current: Playback): void {
    const {utterance} = current;
    interrupt(current);
    const isReplaced = pending.some(other => hasSameTopic(other, utterance));
    const isHeard = clock.now() >= current.heardAtMs;
    if (utterance.kind !== 'progress' && !isReplaced && !isHeard) {
      pending = [utterance, ...pending];
    }
  }

  return {
    enqueue(utterances) {
      // Timers can freeze in the background, so the watchdog is checked here too.
      if (playback !== null && clock.now() >= playback.deadlineMs) {
        abandon(playback);
      }
      utterances.filter(({kind}) => kind !== 'progress').forEach(addPending);
      if (playback === null && pending.length === 0) {
        utterances.forEach(addPending);
      }
      if (
        playback !== null &&
        !isAlert(playback.utterance) &&
        pending.some(isAlert)
      ) {
        yieldToAlert(playback);
      }
      pending = sortByUrgency(pending);
      playNext();
    },

    cancel(isMatch) {
      pending = pending.filter(utterance => !isMatch(utterance));
      if (playback !== null && isMatch(playback.utterance)) {
        interrupt(playback);
        playNext();
      }
    },
  };
}

function hasSameTopic(first: Utterance, second: Utterance): boolean {
  return first.kind === second.kind && first.subject === second.subject;
}

function isAlert({kind}: Utterance): boolean {
  return ALERT_KINDS.some(alertKind => alertKind === kind);
}

/** Keeps the order of arrival within a kind of alert and among all other utterances. */
function sortByUrgency(utterances: Utterance[]): Utterance[] {
  return [
    ...ALERT_KINDS.flatMap(alertKind =>
      utterances.filter(({kind}) => kind === alertKind),
    ),
    ...utterances.filter(utterance => !isAlert(utterance)),
  ];
}
