const FINE_INCREMENT_M = 5;
const COARSE_INCREMENT_M = 10;
const COARSE_THRESHOLD_M = 100;

/** Rounds to 5 m below 100 m and to 10 m above. The minimum result is 5, so "0 m" is never spoken. */
export function roundSpokenDistanceM(distanceM: number): number {
  const incrementM =
    distanceM < COARSE_THRESHOLD_M ? FINE_INCREMENT_M : COARSE_INCREMENT_M;
  return Math.max(
    FINE_INCREMENT_M,
    Math.round(distanceM / incrementM) * incrementM,
  );
}
