import type {Clock} from '@/services/platform';

export interface VirtualClock extends Clock {
  /** Runs the timers that are due within `durationMs`, in order. Calls must not overlap. */
  advance(durationMs: number): Promise<void>;
}

interface Timer {
  dueMs: number;
  callback(): void;
}

/** Longer than any chain of promise callbacks that a timer of the app starts. */
const MICROTASK_COUNT = 100;

/** Lets promise callbacks run. Waiting for a task instead would render every intermediate state of a walk. */
async function flushMicrotasks(): Promise<void> {
  for (let count = 0; count < MICROTASK_COUNT; count++) {
    await Promise.resolve();
  }
}

/** A clock that moves only when it is advanced, so that a walk can be sped up and a screen state held. */
export function createVirtualClock(startMs: number): VirtualClock {
  let nowMs = startMs;
  /** Ordered by `dueMs`. */
  let timers: Timer[] = [];
  return {
    now: () => nowMs,
    setTimeout(callback, delayMs) {
      const timer = {dueMs: nowMs + Math.max(0, Math.round(delayMs)), callback};
      timers = [...timers, timer].sort(
        (first, second) => first.dueMs - second.dueMs,
      );
      return () => {
        timers = timers.filter(other => other !== timer);
      };
    },
    async advance(durationMs) {
      const endMs = nowMs + durationMs;
      await flushMicrotasks();
      while (timers.length > 0 && timers[0].dueMs <= endMs) {
        const [timer] = timers.splice(0, 1);
        nowMs = timer.dueMs;
        timer.callback();
        await flushMicrotasks();
      }
      nowMs = endMs;
    },
  };
}
