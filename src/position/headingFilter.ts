import type {LocationFix} from '@/services/sensors';
import {getAngleDifferenceDeg, normalizeDegrees} from '@gilnoon/domain';

/** Damps the sway of a hand-held phone, which has a period of 1 to 4 s. */
const SMOOTHING_TIME_MS = 800;
/** A change this large is a turn and not sway, and is followed at once. */
const TURN_DEG = 60;
const SETTLED_DEG = 0.5;

const AVERAGED_FIX_COUNT = 4;
const MIN_COURSE_SPEED_MPS = 1;
/** Slower than the fallback requires, so that a slow walker's compass is checked too. */
const MIN_STEADY_SPEED_MPS = 0.6;
const STEADY_COURSE_SPREAD_DEG = 25;

const MAX_DISAGREEMENT_DEG = 45;
const DISAGREEMENT_TIMEOUT_MS = 5000;

interface Compass {
  readingDeg: number;
  smoothedDeg: number;
  smoothedAtMs: number;
}

/** All angles are clockwise from true north. */
export interface HeadingFilter {
  /** `null` while the compass is off or has not reported yet. */
  compass: Compass | null;
  recentFixes: LocationFix[];
  disagreementStartMs: number | null;
  isCompassRejected: boolean;
}

export const INITIAL_HEADING_FILTER: HeadingFilter = {
  compass: null,
  recentFixes: [],
  disagreementStartMs: null,
  isCompassRejected: false,
};

/** Moves the smoothed heading toward the last reading. The compass reports only changes, so time alone must do this. */
export function advanceSmoothing(
  filter: HeadingFilter,
  nowMs: number,
): HeadingFilter {
  if (filter.compass === null) {
    return filter;
  }
  const {readingDeg, smoothedDeg, smoothedAtMs} = filter.compass;
  const elapsedMs = Math.max(0, nowMs - smoothedAtMs);
  const lagDeg =
    getAngleDifferenceDeg(smoothedDeg, readingDeg) *
    Math.exp(-elapsedMs / SMOOTHING_TIME_MS);
  const compass = {
    readingDeg,
    smoothedDeg:
      Math.abs(lagDeg) < SETTLED_DEG
        ? readingDeg
        : normalizeDegrees(readingDeg - lagDeg),
    smoothedAtMs: nowMs,
  };
  return {...filter, compass};
}

export function isSmoothingSettled({compass}: HeadingFilter): boolean {
  return compass === null || compass.smoothedDeg === compass.readingDeg;
}

export function addCompassReading(
  filter: HeadingFilter,
  readingDeg: number,
  nowMs: number,
): HeadingFilter {
  const previousDeg =
    advanceSmoothing(filter, nowMs).compass?.smoothedDeg ?? readingDeg;
  const isTurn =
    Math.abs(getAngleDifferenceDeg(previousDeg, readingDeg)) >= TURN_DEG;
  const smoothedDeg = isTurn ? readingDeg : previousDeg;
  return {...filter, compass: {readingDeg, smoothedDeg, smoothedAtMs: nowMs}};
}

export function clearCompass(filter: HeadingFilter): HeadingFilter {
  return {...filter, compass: null, disagreementStartMs: null};
}

export function clearCourse(filter: HeadingFilter): HeadingFilter {
  return {...filter, recentFixes: [], disagreementStartMs: null};
}

/** Records the course of `fix` and checks the compass against it: a phone that is not held flat points anywhere. */
export function addCourseFix(
  filter: HeadingFilter,
  fix: LocationFix,
): HeadingFilter {
  const recentFixes = [...filter.recentFixes, fix].slice(-AVERAGED_FIX_COUNT);
  const courseDeg = getSteadyCourseDeg(recentFixes);
  if (courseDeg === null || filter.compass === null) {
    return {...filter, recentFixes, disagreementStartMs: null};
  }
  const disagreementDeg = Math.abs(
    getAngleDifferenceDeg(courseDeg, filter.compass.smoothedDeg),
  );
  if (disagreementDeg <= MAX_DISAGREEMENT_DEG) {
    return {
      ...filter,
      recentFixes,
      disagreementStartMs: null,
      isCompassRejected: false,
    };
  }
  const disagreementStartMs = filter.disagreementStartMs ?? fix.timestampMs;
  return {
    ...filter,
    recentFixes,
    disagreementStartMs,
    isCompassRejected:
      filter.isCompassRejected ||
      fix.timestampMs - disagreementStartMs >= DISAGREEMENT_TIMEOUT_MS,
  };
}

/** Returns the compass heading, else the course over ground at 1 m/s or more, else `null`. */
export function getHeadingDeg({
  compass,
  isCompassRejected,
  recentFixes,
}: HeadingFilter): number | null {
  if (compass !== null && !isCompassRejected) {
    return compass.smoothedDeg;
  }
  if (getMeanSpeedMps(recentFixes) < MIN_COURSE_SPEED_MPS) {
    return null;
  }
  return (
    getSteadyCourseDeg(recentFixes) ??
    recentFixes[recentFixes.length - 1].courseDeg
  );
}

function getMeanSpeedMps(fixes: LocationFix[]): number {
  const sumMps = fixes.reduce((sum, {speedMps}) => sum + (speedMps ?? 0), 0);
  return sumMps / Math.max(1, fixes.length);
}

/** Returns the mean course if `fixes` show a walk in one direction. */
function getSteadyCourseDeg(fixes: LocationFix[]): number | null {
  const courses = fixes.flatMap(({courseDeg}) => courseDeg ?? []);
  if (
    courses.length < AVERAGED_FIX_COUNT ||
    getMeanSpeedMps(fixes) < MIN_STEADY_SPEED_MPS
  ) {
    return null;
  }
  const deviations = courses.map(courseDeg =>
    getAngleDifferenceDeg(courses[0], courseDeg),
  );
  const meanDeviationDeg =
    deviations.reduce((sum, deviation) => sum + deviation) / courses.length;
  const isSteady = deviations.every(
    deviation =>
      Math.abs(deviation - meanDeviationDeg) <= STEADY_COURSE_SPREAD_DEG,
  );
  return isSteady ? normalizeDegrees(courses[0] + meanDeviationDeg) : null;
}
