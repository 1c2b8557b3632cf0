import type {
  BackgroundSessionService,
  SpeechEngine,
  UtteranceOutcome,
} from '@/services/feedback';
import type {Clock} from '@/services/platform';
import type {Language} from '@gilnoon/domain';

import type {EventLog} from './eventLog';
import type {PhoneState} from './phoneState';

/** Estimated speaking time at rate 1. A Hangul character is a whole syllable. */
const MS_PER_CHARACTER: Record<Language, number> = {ko: 130, en: 65};

/** Logs each utterance as it starts, and ends it after the time that a voice would need. */
export function createSimulatedSpeech(
  state: PhoneState,
  log: EventLog,
  clock: Clock,
  language: Language,
): SpeechEngine {
  let stopUtterance = (): void => {};
  return {
    prepare: async () => state.get().speechAvailability,
    async speak(text, rate) {
      if (state.get().speechAvailability !== 'available') {
        return 'refused';
      }
      log.record('speech', text);
      return new Promise<UtteranceOutcome>(resolve => {
        const durationMs = (text.length * MS_PER_CHARACTER[language]) / rate;
        const cancelTimer = clock.setTimeout(
          () => resolve('finished'),
          durationMs,
        );
        stopUtterance = () => {
          cancelTimer();
          resolve('stopped');
        };
      });
    },
    stop: () => stopUtterance(),
  };
}

export interface SimulatedBackgroundSession extends BackgroundSessionService {
  isRunning(): boolean;
  /** Presses the Repeat action of the session's notification. */
  pressRepeat(): void;
}

export function createSimulatedBackgroundSession(
  log: EventLog,
): SimulatedBackgroundSession {
  let repeatHandler: (() => void) | null = null;
  return {
    isRunning: () => repeatHandler !== null,
    pressRepeat: () => repeatHandler?.(),
    async start(_content, onRepeat) {
      repeatHandler = onRepeat;
      log.record('system', 'Background session started');
      return true;
    },
    async stop() {
      if (repeatHandler) {
        log.record('system', 'Background session stopped');
      }
      repeatHandler = null;
    },
  };
}
