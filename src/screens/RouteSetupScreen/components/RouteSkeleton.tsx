import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {useSetting} from '@/hooks/useSetting';
import {useMapLayout} from '@/map/useMapLayout';

import {useIsCompactLayout} from '../hooks/useIsCompactLayout';

/** The shape of the map and the summary while the route loads. */
export function RouteSkeleton(): ReactElement {
  const {t} = useTranslation('routeSetup');
  const isCompact = useIsCompactLayout();
  const [isMapVisible] = useSetting('mapVisible');
  const {height} = useMapLayout();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('loading')}
      className="gap-3">
      {isMapVisible && !isCompact && (
        <View className="rounded-card bg-surface" style={{height}} />
      )}
      <AppText variant="title" color="textMuted" className="py-3">
        {t('loading')}
      </AppText>
      <View className="flex-row gap-2">
        <View className="h-20 flex-1 rounded-card bg-surface" />
        <View className="h-20 flex-1 rounded-card bg-surface" />
      </View>
    </View>
  );
}
