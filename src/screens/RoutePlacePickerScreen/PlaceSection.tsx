import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {PlaceDialRow} from '@/places/components/PlaceDialRow';
import type {Place} from '@gilnoon/domain';

interface PlaceSectionProps {
  title: string;
  places: Place[];
  onSelect(place: Place): void;
}

/** Renders nothing without places. */
export function PlaceSection({
  title,
  places,
  onSelect,
}: PlaceSectionProps): ReactElement | null {
  if (places.length === 0) {
    return null;
  }
  return (
    <View className="pt-2">
      <AppText variant="caption" color="textMuted" accessibilityRole="header">
        {title}
      </AppText>
      {places.map(place => (
        <PlaceDialRow key={place.id} place={place} onPress={onSelect} />
      ))}
    </View>
  );
}
