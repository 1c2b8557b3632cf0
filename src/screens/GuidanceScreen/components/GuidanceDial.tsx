import {type ReactElement, useState} from 'react';
import {type LayoutChangeEvent, View} from 'react-native';

import {ClockDial} from '@/components/ClockDial';
import {Icon} from '@/components/Icon';

import type {InstructionContent} from '../InstructionContent';
import {TONE_STYLES} from './toneStyles';

const MIN_DIAL_SIZE = 88;
const MAX_DIAL_SIZE = 280;
const VERTICAL_MARGIN = 12;

interface GuidanceDialProps {
  content: InstructionContent;
}

/** Takes the height that the card and the controls leave. Where the walker is not directed, it shows the card's icon. */
export function GuidanceDial({
  content: {dialHour, icon, tone},
}: GuidanceDialProps): ReactElement {
  const [size, setSize] = useState(0);
  const color = TONE_STYLES[tone].dialColor;

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    setSize(
      Math.floor(Math.min(layout.height - 2 * VERTICAL_MARGIN, MAX_DIAL_SIZE)),
    );
  }

  return (
    <View className="min-h-2 flex-1" onLayout={handleLayout}>
      {size >= MIN_DIAL_SIZE && (
        <View className="absolute inset-0 items-center justify-center">
          {dialHour === undefined ? (
            <View
              className="items-center justify-center rounded-full bg-surface"
              style={{width: size, height: size}}>
              <Icon
                glyph={icon}
                size={size * 0.45}
                isScaled={false}
                color={color}
              />
            </View>
          ) : (
            <ClockDial hour={dialHour} size={size} color={color} />
          )}
        </View>
      )}
    </View>
  );
}
