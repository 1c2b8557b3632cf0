import {useFocusEffect} from '@react-navigation/native';
import {useStore} from 'jotai';
import {useCallback, useRef} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';

import {headingDegAtom} from '@/atoms/position';
import {getAngleDifferenceDeg} from '@gilnoon/domain';

import {getMapRotation, type MapRotation} from './MapRotation';

/** Without an ease-in, so that a stream of compass updates reads as one movement. */
const TURN_ANIMATION = {duration: 250, easing: Easing.out(Easing.quad)};

/** Follows the heading while the screen is focused, without a render. It keeps the last value while the heading is unknown. */
export function useHeadingRotation(): MapRotation {
  const store = useStore();
  const initialDeg = store.get(headingDegAtom) ?? 0;
  // Not normalized, so that a turn across north takes the shorter way.
  const targetDeg = useRef(initialDeg);
  const initialRotation = getMapRotation(initialDeg);
  const canvasAngle = useSharedValue(initialRotation.canvasAngle);
  const pinAngle = useSharedValue(initialRotation.pinAngle);

  useFocusEffect(
    useCallback(() => {
      function turnToHeading(): void {
        const headingDeg = store.get(headingDegAtom);
        if (headingDeg !== null) {
          targetDeg.current += getAngleDifferenceDeg(
            targetDeg.current,
            headingDeg,
          );
          const rotation = getMapRotation(targetDeg.current);
          canvasAngle.value = withTiming(rotation.canvasAngle, TURN_ANIMATION);
          pinAngle.value = withTiming(rotation.pinAngle, TURN_ANIMATION);
        }
      }
      turnToHeading();
      return store.sub(headingDegAtom, turnToHeading);
    }, [store, canvasAngle, pinAngle]),
  );

  return {canvasAngle, pinAngle};
}
