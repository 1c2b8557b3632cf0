import type {LocationFix} from '@/services/sensors';
import {type Coordinates, getDistanceM} from '@gilnoon/domain';

/** Recorded phones report up to 0.3 m/s while standing. */
const MIN_REPORTED_SPEED_MPS = 0.4;
/** Positions drift faster than a reported speed does, so they are compared over several fixes. */
const MIN_DERIVED_SPEED_MPS = 0.5;
const DERIVED_SPEED_FIX_COUNT = 5;

/** Tells walking from GPS drift. */
export interface Motion {
  recentFixes: LocationFix[];
  /** Some location providers always report a speed of 0. */
  hasReportedWalking: boolean;
  /** Consecutive fixes that show walking; 0 while standing. */
  walkingFixCount: number;
  /** Where and when the walker stopped; `null` while walking. */
  stop: {position: Coordinates; timestampMs: number} | null;
  /** The distance covered while walking. */
  odometerM: number;
}

export const INITIAL_MOTION: Motion = {
  recentFixes: [],
  hasReportedWalking: false,
  walkingFixCount: 0,
  stop: null,
  odometerM: 0,
};

export function advanceMotion(motion: Motion, fix: LocationFix): Motion {
  const previousFix = motion.recentFixes[motion.recentFixes.length - 1] ?? fix;
  const recentFixes = [...motion.recentFixes, fix].slice(
    -DERIVED_SPEED_FIX_COUNT,
  );
  const reportsWalking = (fix.speedMps ?? 0) >= MIN_REPORTED_SPEED_MPS;
  const hasReportedWalking = motion.hasReportedWalking || reportsWalking;
  const isWalking =
    hasReportedWalking && fix.speedMps !== null
      ? reportsWalking
      : getDerivedSpeedMps(recentFixes[0], fix) >= MIN_DERIVED_SPEED_MPS;
  return {
    recentFixes,
    hasReportedWalking,
    walkingFixCount: isWalking ? motion.walkingFixCount + 1 : 0,
    stop: isWalking
      ? null
      : (motion.stop ?? {position: fix, timestampMs: fix.timestampMs}),
    odometerM:
      motion.odometerM + (isWalking ? getDistanceM(previousFix, fix) : 0),
  };
}

function getDerivedSpeedMps(from: LocationFix, to: LocationFix): number {
  const elapsedS = Math.max(1, (to.timestampMs - from.timestampMs) / 1000);
  return getDistanceM(from, to) / elapsedS;
}
