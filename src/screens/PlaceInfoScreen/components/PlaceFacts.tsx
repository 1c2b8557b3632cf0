import Building from 'lucide-react-native/icons/building';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {type Glyph, Icon} from '@/components/Icon';
import {mergeClasses} from '@/theme/mergeClasses';
import {useTextScale} from '@/theme/useTextScale';
import type {Place} from '@gilnoon/domain';

import {type PlaceFact, listPlaceFacts} from '../listPlaceFacts';

const FACT_GLYPHS: Record<PlaceFact['kind'], Glyph> = {
  indoor: Building,
  openingHours: Clock,
  address: MapPin,
};

interface PlaceFactsProps {
  place: Place;
}

export function PlaceFacts({place}: PlaceFactsProps): ReactElement[] {
  const {i18n} = useTranslation();
  const {isStacked} = useTextScale();
  return listPlaceFacts(i18n, place).map(({kind, text, spokenText}) => (
    <View
      key={kind}
      accessible
      accessibilityLabel={spokenText}
      className={mergeClasses('items-start gap-x-2', !isStacked && 'flex-row')}>
      <Icon glyph={FACT_GLYPHS[kind]} color="textMuted" />
      <AppText className="max-w-full shrink">{text}</AppText>
    </View>
  ));
}
