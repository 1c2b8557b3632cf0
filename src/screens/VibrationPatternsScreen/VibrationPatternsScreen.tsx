import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AccessiblePressable} from '@/components/AccessiblePressable';
import {AppText} from '@/components/AppText';
import {BackHeader} from '@/components/BackHeader';
import {FeatureRow} from '@/components/FeatureRow';
import type {Glyph} from '@/components/Icon';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScrollLayout} from '@/components/ScrollLayout';
import {StatusLine} from '@/components/StatusLine';
import {Crosswalk} from '@/components/icons';
import {useSetting} from '@/hooks/useSetting';
import {useServices} from '@/runtime/AppRuntimeContext';
import type {VibrationPattern} from '@/services/feedback';

const PATTERNS: {pattern: VibrationPattern; icon: Glyph}[] = [
  {pattern: 'turn_left', icon: CornerUpLeft},
  {pattern: 'turn_right', icon: CornerUpRight},
  {pattern: 'hazard', icon: Crosswalk},
  {pattern: 'off_route', icon: TriangleAlert},
  {pattern: 'aligned', icon: ArrowUp},
  {pattern: 'arrival', icon: Flag},
];

export function VibrationPatternsScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const {vibration} = useServices();
  const [isVibrationOn] = useSetting('vibration');
  return (
    <ScreenFrame>
      <ScrollLayout>
        <BackHeader title={t('patterns.title')} />
        <AppText color="textMuted">{t('patterns.introduction')}</AppText>
        {!isVibrationOn && (
          <StatusLine
            icon={VibrateOff}
            color="hazardText"
            text={t('patterns.disabled')}
          />
        )}
        {PATTERNS.map(({pattern, icon}) => (
          <AccessiblePressable
            key={pattern}
            label={`${t(`patterns.${pattern}.title`)}, ${t(`patterns.${pattern}.rhythm`)}`}
            onPress={() => vibration.vibrate(pattern)}
            className="rounded-card border-2 border-border p-3">
            <FeatureRow icon={icon}>
              <AppText variant="heading">
                {t(`patterns.${pattern}.title`)}
              </AppText>
              <AppText color="textMuted">
                {t(`patterns.${pattern}.rhythm`)}
              </AppText>
            </FeatureRow>
          </AccessiblePressable>
        ))}
      </ScrollLayout>
    </ScreenFrame>
  );
}
