import type {Clock, Unsubscribe} from '@/services/platform';

/** Calls `callback` every `intervalMs` on `clock` until the result is called, which `callback` may do. */
export function startInterval(
  clock: Clock,
  intervalMs: number,
  callback: () => void,
): Unsubscribe {
  let cancelTimer = clock.setTimeout(handleTimeout, intervalMs);
  function handleTimeout(): void {
    cancelTimer = clock.setTimeout(handleTimeout, intervalMs);
    callback();
  }
  return () => cancelTimer();
}
