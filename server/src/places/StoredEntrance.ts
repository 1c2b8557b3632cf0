import type {Entrance, LocalizedText} from '@gilnoon/domain';

/** An element of the column `place.entrances`. */
export interface StoredEntrance extends Omit<
  Entrance,
  'placeId' | 'label' | 'description'
> {
  label: LocalizedText;
  description: LocalizedText | null;
}
