import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useSetting} from '@/hooks/useSetting';
import {useAnnouncer} from '@/runtime/AppRuntimeContext';
import {scaleGraphicSize} from '@/theme/typography';
import {useTextScale} from '@/theme/useTextScale';
import {SETTING_RANGES} from '@gilnoon/domain';

import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {getAdjacentValue} from './getAdjacentValue';

type StepperName = keyof typeof SETTING_RANGES;

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
/** The widest value, "300%", then fits between the buttons of a 360 pt screen. */
const MAX_VALUE_FONT_SIZE = 56;
/** At text scale 1. It grows in small steps, so that the plus button stays under the finger. */
const VALUE_WIDTH = 132;

function formatNumber(name: StepperName, value: number): string {
  if (name === 'textScale') {
    return (value * 100).toFixed(0);
  }
  return value.toFixed(name === 'speechRate' ? 1 : 0);
}

interface SettingStepperProps {
  name: StepperName;
}

export function SettingStepper({name}: SettingStepperProps): ReactElement {
  const {t} = useTranslation('settings');
  const announcer = useAnnouncer();
  const {textScale} = useTextScale();
  const [value, setValue] = useSetting(name);
  const range = SETTING_RANGES[name];
  const title = t(`${name}.title`);

  function formatSpokenValue(number: number): string {
    return t(`${name}.spokenValue`, {value: formatNumber(name, number)});
  }

  // Confirms after the change, so that a new speech rate is heard at once.
  function stepAndConfirm(direction: 1 | -1): void {
    const nextValue = getAdjacentValue(value, direction, range);
    setValue(nextValue);
    announcer.confirm(`${title}, ${formatSpokenValue(nextValue)}`);
  }

  return (
    <View className="gap-2">
      <AppText variant="heading" aria-hidden>
        {title}
      </AppText>
      <View className="flex-row items-center">
        <IconButton
          isOutlined
          icon={Minus}
          label={t('decrease', {title})}
          confirmation={null}
          disabled={value <= range.min}
          onPress={() => stepAndConfirm(-1)}
        />
        <View
          accessible
          accessibilityRole="adjustable"
          accessibilityLabel={title}
          aria-valuetext={formatSpokenValue(value)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({nativeEvent}) =>
            setValue(
              getAdjacentValue(
                value,
                nativeEvent.actionName === 'increment' ? 1 : -1,
                range,
              ),
            )
          }
          className="min-h-14 shrink items-center justify-center"
          style={{width: scaleGraphicSize(VALUE_WIDTH, textScale)}}>
          <AppText variant="title" maxFontSize={MAX_VALUE_FONT_SIZE}>
            {t(`${name}.value`, {value: formatNumber(name, value)})}
          </AppText>
        </View>
        <IconButton
          isOutlined
          icon={Plus}
          label={t('increase', {title})}
          confirmation={null}
          disabled={value >= range.max}
          onPress={() => stepAndConfirm(1)}
        />
      </View>
    </View>
  );
}
