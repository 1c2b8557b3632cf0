import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {scaleGraphicSize} from '@/theme/typography';
import {useTextScale} from '@/theme/useTextScale';

import {ROW_DIAL_SIZE} from './ClockDial';

interface SkeletonRowsProps {
  rowCount?: number;
  /** What the screen reader says; "Loading" by default. */
  label?: string;
}

/** The shape of place rows while they load. It does not shimmer: flicker is hard on light-sensitive eyes. */
export function SkeletonRows({
  rowCount = 3,
  label,
}: SkeletonRowsProps): ReactElement {
  const {t} = useTranslation();
  const {textScale} = useTextScale();
  const dialSize = scaleGraphicSize(ROW_DIAL_SIZE, textScale);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label ?? t('loading')}>
      {Array.from({length: rowCount}, (_, index) => (
        <View
          key={index}
          className="flex-row items-center gap-3.5 border-b border-divider py-3.5">
          <View
            className="rounded-full bg-divider"
            style={{width: dialSize, height: dialSize}}
          />
          <View className="flex-1 gap-2.5">
            <View
              className="w-3/4 rounded-lg bg-divider"
              style={{height: 20 * textScale}}
            />
            <View
              className="w-1/2 rounded-lg bg-surface"
              style={{height: 16 * textScale}}
            />
          </View>
        </View>
      ))}
    </View>
  );
}
