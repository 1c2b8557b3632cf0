import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {FeatureRow} from '@/components/FeatureRow';
import {Logo} from '@/components/Logo';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScreenHeading} from '@/components/ScreenHeading';
import {ScrollLayout} from '@/components/ScrollLayout';
import {Crosswalk} from '@/components/icons';
import {useAppRuntime} from '@/runtime/AppRuntimeContext';
import {useTextScale} from '@/theme/useTextScale';

import {DisplaySettingsSheet} from './DisplaySettingsSheet';

/** The name then fits on one line of a 360 pt screen. */
const MAX_APP_NAME_FONT_SIZE = 76;

const REASONS = [
  {name: 'location', icon: LocateFixed},
  {name: 'hazards', icon: Crosswalk},
  {name: 'privacy', icon: ShieldCheck},
] as const;

export function PermissionGateScreen(): ReactElement {
  const {t} = useTranslation(['permission', 'common']);
  const {locationAccess} = useAppRuntime();
  const {isStacked} = useTextScale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const displayButton = (
    <Button
      variant="secondary"
      icon={ALargeSmall}
      label={t('display')}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <ScreenFrame>
      <ScrollLayout
        primaryAction={
          <>
            {!isStacked && displayButton}
            <Button
              label={t('continue')}
              onPress={locationAccess.requestAccess}
            />
          </>
        }>
        <View className="grow justify-center gap-5 py-2">
          {/* From 200% text, the logo and the tagline would push the reason for the prompt off the screen. */}
          {!isStacked && <Logo />}
          <View>
            <ScreenHeading
              variant="display"
              maxFontSize={MAX_APP_NAME_FONT_SIZE}>
              {t('common:appName')}
            </ScreenHeading>
            {!isStacked && (
              <AppText variant="heading" color="textMuted">
                {t('tagline')}
              </AppText>
            )}
          </View>
          {isStacked && displayButton}
          {REASONS.map(({name, icon}) => (
            <FeatureRow key={name} icon={icon}>
              <AppText>{t(`reasons.${name}`)}</AppText>
            </FeatureRow>
          ))}
        </View>
      </ScrollLayout>
      {isSheetOpen && (
        <DisplaySettingsSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </ScreenFrame>
  );
}
