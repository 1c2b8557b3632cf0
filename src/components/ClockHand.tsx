import {type ReactElement, useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useSharedValue, withTiming} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';

import {DEGREES_PER_HOUR, getAngleDifferenceDeg} from '@gilnoon/domain';

const ARROW = 'M50 21L70 46H57.5V77H42.5V46H30Z';

interface ClockHandProps {
  hour: number;
  size: number;
  color: string;
  hasHourDot: boolean;
}

/** The arrow of `ClockDial`. It turns the shorter way; `withTiming` jumps when the system asks for reduced motion. */
export function ClockHand({
  hour,
  size,
  color,
  hasHourDot,
}: ClockHandProps): ReactElement {
  const hourDeg = hour * DEGREES_PER_HOUR;
  // Not normalized, so that a turn from 12 to 1 is +30 degrees.
  const targetDeg = useRef(hourDeg);
  const rotation = useSharedValue(`${hourDeg}deg`);

  useEffect(() => {
    const turnDeg = getAngleDifferenceDeg(targetDeg.current, hourDeg);
    if (turnDeg !== 0) {
      targetDeg.current += turnDeg;
      rotation.value = withTiming(`${targetDeg.current}deg`);
    }
  }, [hourDeg, rotation]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, {transform: [{rotate: rotation}]}]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={ARROW}
          fill={color}
          stroke={color}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {hasHourDot && <Circle cx={50} cy={9.5} r={4.5} fill={color} />}
      </Svg>
    </Animated.View>
  );
}
