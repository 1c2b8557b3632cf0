import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AccessiblePressable} from '@/components/AccessiblePressable';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {useSetting} from '@/hooks/useSetting';
import {mergeClasses} from '@/theme/mergeClasses';
import {scaleGraphicSize} from '@/theme/typography';
import {useTextScale} from '@/theme/useTextScale';

interface SettingSwitchProps {
  name: 'mapVisible' | 'vibration';
}

/** Drawn by the app, because the platform's switch neither grows with the text nor shows its state without color. */
export function SettingSwitch({name}: SettingSwitchProps): ReactElement {
  const {t} = useTranslation('settings');
  const {textScale, isStacked} = useTextScale();
  const [isOn, setIsOn] = useSetting(name);
  const knobSize = scaleGraphicSize(32, textScale);
  return (
    <AccessiblePressable
      label={t(`${name}.title`)}
      confirmation={t(isOn ? `${name}.off` : `${name}.on`)}
      onPress={() => setIsOn(!isOn)}
      accessibilityRole="switch"
      aria-checked={isOn}
      className={mergeClasses(
        'gap-x-3.5 gap-y-2',
        isStacked ? 'flex-col-reverse' : 'flex-row items-center justify-start',
      )}>
      <View
        className={mergeClasses(
          'rounded-full border-2 p-[3px]',
          isOn
            ? 'items-end border-accent bg-accent'
            : 'items-start border-border bg-background',
        )}
        style={{width: knobSize * 2.25}}>
        <View
          className={mergeClasses(
            'items-center justify-center rounded-full',
            isOn ? 'bg-onAccent' : 'bg-textMuted',
          )}
          style={{width: knobSize, height: knobSize}}>
          <Icon
            glyph={isOn ? Check : X}
            size={20}
            color={isOn ? 'accent' : 'background'}
          />
        </View>
      </View>
      <AppText variant="heading" className="shrink">
        {t(isOn ? `${name}.on` : `${name}.off`)}
      </AppText>
    </AccessiblePressable>
  );
}
