import {model} from 'geomagnetism';

import type {Coordinates} from '@gilnoon/domain';

/**
 * The library throws outside the validity of its World Magnetic Model 2025, so
 * the date is clamped. Korea's declination changes by under 0.1° a year.
 */
const MODEL_START_MS = Date.UTC(2025, 0, 1);
const MODEL_END_MS = Date.UTC(2029, 10, 1);

/** Returns the angle to add to a magnetic heading for a true heading: about -9 in Seoul. */
export function getDeclinationDeg(
  {lat, lon}: Coordinates,
  nowMs: number,
): number {
  const modelTimeMs = Math.min(Math.max(nowMs, MODEL_START_MS), MODEL_END_MS);
  return model(new Date(modelTimeMs)).point([lat, lon]).decl;
}
