import type {Services} from '@/services/Services';
import type {Unsubscribe} from '@/services/platform';
import type {LocationFix} from '@/services/sensors';
import {
  type Coordinates,
  getDistanceM,
  normalizeDegrees,
} from '@gilnoon/domain';

import {getDeclinationDeg} from './declination';
import {
  type HeadingFilter,
  INITIAL_HEADING_FILTER,
  addCompassReading,
  addCourseFix,
  advanceSmoothing,
  clearCompass,
  clearCourse,
  getHeadingDeg,
  isSmoothingSettled,
} from './headingFilter';

const SMOOTHING_INTERVAL_MS = 200;
/** Declination changes by about 0.1° over this distance in Korea. */
const DECLINATION_RANGE_M = 50_000;

export interface HeadingTracker {
  setCompassEnabled(isEnabled: boolean): void;
  /** `isUsable` says whether the course of `fix` can be trusted. Any fix locates the declination. */
  addFix(fix: LocationFix, isUsable: boolean): void;
  clearCourse(): void;
}

/** Runs the heading filter on the compass and on fixes, and reports whole degrees from true north. */
export function createHeadingTracker(
  {clock, compass}: Pick<Services, 'clock' | 'compass'>,
  onHeading: (headingDeg: number | null) => void,
): HeadingTracker {
  let filter = INITIAL_HEADING_FILTER;
  let magneticHeadingDeg: number | null = null;
  let declination: {position: Coordinates; angleDeg: number} | null = null;
  let stopCompass: Unsubscribe | null = null;
  let cancelSmoothing: Unsubscribe | null = null;

  function setFilter(nextFilter: HeadingFilter): void {
    filter = nextFilter;
    if (isSmoothingSettled(filter)) {
      cancelSmoothing?.();
      cancelSmoothing = null;
    } else {
      cancelSmoothing ??= clock.setTimeout(() => {
        cancelSmoothing = null;
        setFilter(advanceSmoothing(filter, clock.now()));
      }, SMOOTHING_INTERVAL_MS);
    }
    const headingDeg = getHeadingDeg(filter);
    onHeading(
      headingDeg === null ? null : normalizeDegrees(Math.round(headingDeg)),
    );
  }

  /** A reading waits for the first fix, because true north depends on the position. */
  function applyCompassReading(): void {
    if (magneticHeadingDeg !== null && declination !== null) {
      const trueDeg = magneticHeadingDeg + declination.angleDeg;
      setFilter(
        addCompassReading(filter, normalizeDegrees(trueDeg), clock.now()),
      );
    }
  }

  function updateDeclination(position: Coordinates): void {
    if (
      declination === null ||
      getDistanceM(declination.position, position) > DECLINATION_RANGE_M
    ) {
      declination = {
        position,
        angleDeg: getDeclinationDeg(position, clock.now()),
      };
      applyCompassReading();
    }
  }

  return {
    setCompassEnabled(isEnabled) {
      if (isEnabled) {
        stopCompass ??= compass.watchHeading(headingDeg => {
          magneticHeadingDeg = headingDeg;
          applyCompassReading();
        });
      } else {
        stopCompass?.();
        stopCompass = null;
        magneticHeadingDeg = null;
        setFilter(clearCompass(filter));
      }
    },

    addFix(fix, isUsable) {
      updateDeclination(fix);
      const current = advanceSmoothing(filter, clock.now());
      setFilter(isUsable ? addCourseFix(current, fix) : clearCourse(current));
    },

    clearCourse: () => setFilter(clearCourse(filter)),
  };
}
