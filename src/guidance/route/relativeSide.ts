import {type Maneuver, getAngleDifferenceDeg} from '@gilnoon/domain';

import type {RelativeSide} from '../Instruction';

const MANEUVER_SIDES: Record<Maneuver, RelativeSide> = {
  straight: 'ahead',
  slight_left: 'ahead',
  slight_right: 'ahead',
  arrive: 'ahead',
  left: 'left',
  right: 'right',
  uturn: 'behind',
};

export function getManeuverSide(maneuver: Maneuver): RelativeSide {
  return MANEUVER_SIDES[maneuver];
}

/** Returns the side of `bearingDeg` for a walker who faces `facingDeg`. */
export function getRelativeSide(
  bearingDeg: number,
  facingDeg: number,
): RelativeSide {
  const angleDeg = getAngleDifferenceDeg(facingDeg, bearingDeg);
  if (Math.abs(angleDeg) <= 45) {
    return 'ahead';
  }
  if (Math.abs(angleDeg) >= 120) {
    return 'behind';
  }
  return angleDeg < 0 ? 'left' : 'right';
}
