import {useAtomValue} from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {hasUnsavedSettingsAtom} from '@/atoms/settings';
import {THEME_NAMES} from '@gilnoon/domain';

import {StatusLine} from '../StatusLine';
import {SettingStepper} from './SettingStepper';
import {TextPreview} from './TextPreview';
import {ThemeTile} from './ThemeTile';

/** Theme and text size, which both the permission gate and Settings offer. */
export function DisplaySettings(): ReactElement {
  const {t} = useTranslation('settings');
  const hasUnsavedSettings = useAtomValue(hasUnsavedSettingsAtom);
  return (
    <View className="gap-3">
      <View
        accessibilityRole="radiogroup"
        accessibilityLabel={t('theme.title')}
        className="flex-row gap-2">
        {THEME_NAMES.map(themeName => (
          <ThemeTile key={themeName} themeName={themeName} />
        ))}
      </View>
      <SettingStepper name="textScale" />
      {hasUnsavedSettings && (
        <StatusLine
          icon={TriangleAlert}
          color="danger"
          text={t('saveFailed')}
        />
      )}
      <TextPreview />
    </View>
  );
}
