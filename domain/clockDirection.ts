import {normalizeDegrees} from './geodesy';

export const DEGREES_PER_HOUR = 30;

/** Returns the clock hour (1 to 12) of `bearingDeg` for a walker who faces `headingDeg`. 12 is straight ahead. */
export function getClockHour(bearingDeg: number, headingDeg: number): number {
  const relativeDeg = normalizeDegrees(bearingDeg - headingDeg);
  const hour = Math.round(relativeDeg / DEGREES_PER_HOUR);
  return hour === 0 ? 12 : hour;
}
