import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';

import {useMapLayout} from './useMapLayout';

const CREDIT_FONT_SIZE = 13;

/** The rounded window onto a map, with `children` at its center. The lists say all that it shows, so it is hidden from the screen reader. */
export function MapFrame({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation('map');
  const {height} = useMapLayout();
  return (
    <View
      aria-hidden
      testID="map"
      className="items-center justify-center overflow-hidden rounded-card bg-background"
      style={{height, pointerEvents: 'none'}}>
      {children}
      <View className="absolute bottom-0 right-0 rounded-tl-xl bg-background pb-1 pl-2.5 pr-3.5 pt-0.5">
        <AppText
          variant="body"
          color="textMuted"
          maxFontSize={CREDIT_FONT_SIZE}>
          {t('credit')}
        </AppText>
      </View>
      <View className="absolute inset-0 rounded-card border-2 border-divider" />
    </View>
  );
}
