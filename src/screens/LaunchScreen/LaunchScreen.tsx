import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Logo} from '@/components/Logo';

/** Continues the native launch screen, with its centered logo, until the first permission check has finished. */
export function LaunchScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-1 items-center bg-background">
      <View className="flex-1" />
      <Logo />
      <View className="flex-1">
        <AppText variant="title" className="pt-4">
          {t('appName')}
        </AppText>
      </View>
    </View>
  );
}
