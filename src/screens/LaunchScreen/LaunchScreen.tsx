import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Logo} from '@/components/Logo';

/** Continues the native launch screen until the first permission check has finished. */
export function LaunchScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      accessibilityLabel={t('appName')}
      className="flex-1 items-center justify-center bg-background">
      <Logo />
    </View>
  );
}
