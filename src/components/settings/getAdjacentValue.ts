import type {SettingRange} from '@gilnoon/domain';

/** Absorbs binary rounding, as in 0.7 / 0.1 = 6.999…. */
const EPSILON = 1e-6;

/** Returns the next multiple of `step` above or below `value`, within the range. `value` need not be a multiple. */
export function getAdjacentValue(
  value: number,
  direction: 1 | -1,
  {min, max, step}: SettingRange,
): number {
  const stepCount =
    direction === 1
      ? Math.floor(value / step + EPSILON) + 1
      : Math.ceil(value / step - EPSILON) - 1;
  return Math.min(max, Math.max(min, Number((stepCount * step).toFixed(2))));
}
