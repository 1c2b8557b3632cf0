import {type ReactElement, memo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Line, Path} from 'react-native-svg';

import type {ColorToken} from '@/theme/colors';
import {scaleGraphicSize} from '@/theme/typography';
import {useTextScale} from '@/theme/useTextScale';
import {useThemeColors} from '@/theme/useTheme';
import {DEGREES_PER_HOUR} from '@gilnoon/domain';

import {ClockHand} from './ClockHand';

/** The diameter in a row, at text scale 1. */
export const ROW_DIAL_SIZE = 52;

const HOURS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const QUESTION_MARK = 'M38 40a12 12 0 1 1 18 10.4c-4 2.3-6 4.2-6 8.6M50 71v.1';

interface ClockDialProps {
  /** 1 to 12; `null` draws a question mark for an unknown direction. */
  hour: number | null;
  /** The diameter of a large dial with hour marks. Without it, the dial is the small one of a row. */
  size?: number;
  color?: ColorToken;
}

/** Decorative: the hour is always written beside it. */
export const ClockDial = memo(function ClockDial({
  hour,
  size,
  color = 'accent',
}: ClockDialProps): ReactElement {
  const colors = useThemeColors();
  const {textScale} = useTextScale();
  const hasMarks = size !== undefined;
  const diameter = size ?? scaleGraphicSize(ROW_DIAL_SIZE, textScale);
  return (
    <View aria-hidden style={{width: diameter, height: diameter}}>
      <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
        <Circle
          cx={50}
          cy={50}
          r={48}
          fill={colors.surface}
          stroke={hasMarks ? colors.divider : colors.border}
          strokeWidth={hasMarks ? 1.2 : 3.6}
        />
        {hasMarks &&
          HOURS.filter(markHour => markHour !== hour).map(markHour => {
            const isQuarter = markHour % 3 === 0;
            return (
              <Line
                key={markHour}
                x1={50}
                y1={7}
                x2={50}
                y2={isQuarter ? 13.5 : 11}
                stroke={isQuarter ? colors.text : colors.border}
                strokeWidth={isQuarter ? 2.2 : 1.4}
                strokeLinecap="round"
                transform={`rotate(${markHour * DEGREES_PER_HOUR} 50 50)`}
              />
            );
          })}
        {hour === null && (
          <Path
            d={QUESTION_MARK}
            fill="none"
            stroke={colors.textMuted}
            strokeWidth={8}
            strokeLinecap="round"
          />
        )}
      </Svg>
      {hour !== null && (
        <ClockHand
          hour={hour}
          size={diameter}
          color={colors[color]}
          hasHourDot={hasMarks}
        />
      )}
    </View>
  );
});
