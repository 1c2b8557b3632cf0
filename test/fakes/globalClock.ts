import type {Clock} from '@/services/platform';

/** Uses the global timers, so Jest's fake timers control it. */
export const globalClock: Clock = {
  now: () => Date.now(),
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
