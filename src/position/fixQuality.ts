import type {LocationFix} from '@/services/sensors';

const MAX_FIX_ACCURACY_M = 30;
export const FIX_TIMEOUT_MS = 10_000;

/** False means "location uncertain": no instruction, route request or arrival may rest on `fix`. */
export function isFixUsable(fix: LocationFix, nowMs: number): boolean {
  return (
    fix.accuracyM <= MAX_FIX_ACCURACY_M &&
    Math.abs(nowMs - fix.timestampMs) < FIX_TIMEOUT_MS
  );
}
