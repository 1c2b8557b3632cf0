import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {GuidanceView} from '@/atoms/guidance';
import {Button} from '@/components/Button';
import {useAppRuntime} from '@/runtime/AppRuntimeContext';
import {getFittingFontSize} from '@/theme/getFittingFontSize';
import {useTextScale} from '@/theme/useTextScale';

import type {GuidanceLayout} from '../hooks/useGuidanceLayout';

/** The borders and padding of two buttons, and the gap between them. */
const PAIR_INSET = 64;

interface GuidanceControlsProps {
  state: GuidanceView['state'];
  layout: GuidanceLayout;
  onEnd(): void;
}

/** Each control keeps its position in every state. Their actions speak their own confirmations. */
export function GuidanceControls({
  state,
  layout: {contentWidth, maxSecondaryFontSize},
  onEnd,
}: GuidanceControlsProps): ReactElement {
  const {t} = useTranslation('guidance');
  const {guidance} = useAppRuntime();
  const {isLargeText} = useTextScale();
  const isPaused = state === 'paused';
  const maxFontSize = Math.min(
    maxSecondaryFontSize,
    getFittingFontSize(
      t('controls.resume') + t('controls.end'),
      contentWidth - PAIR_INSET,
    ),
  );
  const secondaryProps = {
    variant: 'secondary',
    maxFontSize,
    className: isLargeText ? 'grow' : 'flex-1',
  } as const;
  const [pauseIcon, endIcon] = isLargeText ? [] : [isPaused ? Play : Pause, X];

  return (
    <View className="gap-2">
      <Button
        icon={Volume2}
        label={t('controls.repeat')}
        confirmation={null}
        maxFontSize={maxFontSize}
        onPress={guidance.repeat}
      />
      {state === 'arrived' ? (
        <Button
          variant="secondary"
          icon={Check}
          label={t('controls.done')}
          maxFontSize={maxFontSize}
          onPress={onEnd}
        />
      ) : (
        <View className="flex-row gap-2">
          <Button
            {...secondaryProps}
            icon={pauseIcon}
            label={t(isPaused ? 'controls.resume' : 'controls.pause')}
            confirmation={null}
            onPress={isPaused ? guidance.resume : guidance.pause}
          />
          <Button
            {...secondaryProps}
            icon={endIcon}
            label={t('controls.end')}
            confirmation={null}
            onPress={onEnd}
          />
        </View>
      )}
    </View>
  );
}
