import {getStableClockHour} from '@/position/stableClockHour';

import {getRouteBearingDeg} from '../route/guidedRoute';
import type {GuidanceState} from './GuidanceState';

/** Returns the hour at which the route runs from `offsetM`. */
export function getRouteHour(
  state: GuidanceState,
  offsetM: number,
): number | null {
  return getHour(state, getRouteBearingDeg(state.route, offsetM));
}

/** Returns `null` without a heading. Near a boundary, the hour of the previous instruction is kept. */
export function getHour(
  state: GuidanceState,
  bearingDeg: number,
): number | null {
  const {instruction, conditions} = state;
  const pointer =
    instruction.kind === 'off_route' ? instruction.wayBack : instruction;
  const previousHour = pointer && 'hour' in pointer ? pointer.hour : null;
  return conditions.headingDeg === null
    ? null
    : getStableClockHour(bearingDeg, conditions.headingDeg, previousHour);
}
