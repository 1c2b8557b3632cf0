import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type AccessibilityProps, View} from 'react-native';

import {
  AccessiblePressable,
  type ControlProps,
} from '@/components/AccessiblePressable';
import {ClockDial} from '@/components/ClockDial';
import {mergeClasses} from '@/theme/mergeClasses';
import {useTextScale} from '@/theme/useTextScale';
import type {Place} from '@gilnoon/domain';

import {describeSettledMeasurement, joinPhrases} from '../describePlace';
import {useMeasurement} from '../useMeasurement';
import {CategoryPin} from './CategoryPin';
import {MeasurementText} from './MeasurementText';
import {StackedMeasurement} from './StackedMeasurement';

export interface RowControlProps
  extends
    Pick<ControlProps, 'confirmation' | 'className'>,
    Pick<
      AccessibilityProps,
      'accessibilityActions' | 'accessibilityHint' | 'onAccessibilityAction'
    > {}

interface MeasuredRowProps extends RowControlProps {
  place: Place;
  note: string;
  nameElement: ReactNode;
  noteElement: ReactNode;
  trailingElement: ReactNode;
  onPress(): void;
}

const ROW_MIN_HEIGHT = 80;

/** The part of `PlaceDialRow` that follows the sensors. The fixed parts arrive as elements, which React skips when this re-renders. */
export function MeasuredRow({
  place,
  note,
  nameElement,
  noteElement,
  trailingElement,
  className,
  ...controlProps
}: MeasuredRowProps): ReactElement {
  const {i18n} = useTranslation();
  const {isStacked, isLargeText} = useTextScale();
  const measurement = useMeasurement(place);
  return (
    <AccessiblePressable
      {...controlProps}
      label={joinPhrases([
        place.name,
        describeSettledMeasurement(i18n, measurement),
        note,
      ])}
      minHeight={ROW_MIN_HEIGHT}
      className={mergeClasses('gap-1', isStacked ? 'py-4' : 'py-3', className)}>
      {isStacked ? (
        <>
          {nameElement}
          {measurement && <StackedMeasurement measurement={measurement} />}
          {noteElement}
        </>
      ) : (
        <View className="flex-row items-center gap-3.5">
          {measurement ? (
            <ClockDial hour={measurement.hour} />
          ) : (
            <CategoryPin category={place.category} />
          )}
          <View className="flex-1">
            {nameElement}
            {measurement && <MeasurementText measurement={measurement} />}
            {noteElement}
          </View>
          {!isLargeText && trailingElement}
        </View>
      )}
    </AccessiblePressable>
  );
}
