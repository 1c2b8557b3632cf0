import {useFocusEffect} from '@react-navigation/native';
import {useStore} from 'jotai';
import {useCallback, useRef} from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {headingDegAtom} from '@/atoms/position';
import {getAngleDifferenceDeg} from '@gilnoon/domain';

/** Without an ease-in, so that a stream of compass updates reads as one movement. */
const TURN_ANIMATION = {duration: 250, easing: Easing.out(Easing.quad)};

/** Follows the heading while the screen is focused, without a render. It keeps the last value while the heading is unknown. */
export function useAnimatedHeading(): SharedValue<number> {
  const store = useStore();
  const initialDeg = store.get(headingDegAtom) ?? 0;
  // Not normalized, so that a turn across north takes the shorter way.
  const targetDeg = useRef(initialDeg);
  const animatedDeg = useSharedValue(initialDeg);

  useFocusEffect(
    useCallback(() => {
      function turnToHeading(): void {
        const headingDeg = store.get(headingDegAtom);
        if (headingDeg !== null) {
          targetDeg.current += getAngleDifferenceDeg(
            targetDeg.current,
            headingDeg,
          );
          animatedDeg.value = withTiming(targetDeg.current, TURN_ANIMATION);
        }
      }
      turnToHeading();
      return store.sub(headingDegAtom, turnToHeading);
    }, [store, animatedDeg]),
  );

  return animatedDeg;
}
