import {
  DEGREES_PER_HOUR,
  getAngleDifferenceDeg,
  getClockHour,
} from '@gilnoon/domain';

/** With the heading filter's smoothing, this holds the hour through a sway of ±25°. */
const HYSTERESIS_DEG = 8;

/** Returns the clock hour, keeping `previousHour` until the direction is clearly past its boundary. */
export function getStableClockHour(
  bearingDeg: number,
  headingDeg: number,
  previousHour: number | null,
): number {
  if (previousHour !== null) {
    const deviationDeg = getAngleDifferenceDeg(
      previousHour * DEGREES_PER_HOUR,
      bearingDeg - headingDeg,
    );
    if (Math.abs(deviationDeg) <= DEGREES_PER_HOUR / 2 + HYSTERESIS_DEG) {
      return previousHour;
    }
  }
  return getClockHour(bearingDeg, headingDeg);
}
