import type {SharedValue} from 'react-native-reanimated';

/** Such as "-30deg". A shared value animates on the UI thread, without a render. */
export type Angle = string | SharedValue<string>;

export interface MapRotation<Value extends Angle = Angle> {
  canvasAngle: Value;
  /** Undoes `canvasAngle`, so that a pin stays upright. */
  pinAngle: Value;
}

/** Returns the rotation that turns the compass direction `upBearingDeg` to the top of the screen. */
export function getMapRotation(upBearingDeg: number): MapRotation<string> {
  // Reanimated cannot parse exponent notation.
  return {
    canvasAngle: `${(-upBearingDeg).toFixed(2)}deg`,
    pinAngle: `${upBearingDeg.toFixed(2)}deg`,
  };
}
