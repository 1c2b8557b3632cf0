import type {Clock} from '@/services/platform';

export interface VirtualClock extends Clock {
  /** Runs the timers that are due within `durationMs`, in order. Calls must not overlap. */
  advance(durationMs: number): Promise<void>;
}

interface Timer {
  dueMs: number;
  callback(): void;
}

/** Resolves in a new task, so that every pending promise callback has run. Unlike a timer, it has no minimum delay. */
function waitForNextTask(): Promise<unknown> {
  const {port1, port2} = new MessageChannel();
  return new Promise(resolve => {
    port1.onmessage = resolve;
    port2.postMessage(null);
  }).finally(() => port1.close());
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
      await waitForNextTask();
      while (timers.length > 0 && timers[0].dueMs <= endMs) {
        const [timer] = timers.splice(0, 1);
        nowMs = timer.dueMs;
        timer.callback();
        await waitForNextTask();
      }
      nowMs = endMs;
    },
  };
}
