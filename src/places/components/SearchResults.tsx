import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {type Place, findServiceArea} from '@gilnoon/domain';

import {describeAmbiguousCategory, joinPhrases} from '../describePlace';
import {hasPositionAtom} from '../listOrigin';
import type {PlaceSearch} from '../usePlaceSearch';
import {PlaceDialRow} from './PlaceDialRow';
import {SearchStatus} from './SearchStatus';
import {SensorStatus} from './SensorStatus';

interface SearchResultsProps {
  search: PlaceSearch;
  onSelect(place: Place): void;
}

/** Every state of a search but idle. It does not scroll by itself. */
export function SearchResults({
  search,
  onSelect,
}: SearchResultsProps): ReactElement {
  const {t, i18n} = useTranslation('place');
  const hasPosition = useAtomValue(hasPositionAtom);

  function getNote(place: Place): string {
    return joinPhrases([
      describeAmbiguousCategory(i18n, place),
      // Without a distance, only the address tells two branches apart.
      !hasPosition && place.address,
      !findServiceArea(place) && t('outsideServiceAreas'),
    ]);
  }

  return (
    <>
      <SearchStatus search={search} />
      {search.places.length > 0 && (
        <>
          <SensorStatus />
          <View>
            {search.places.map(place => (
              <PlaceDialRow
                key={place.id}
                place={place}
                note={getNote(place)}
                onPress={onSelect}
              />
            ))}
          </View>
        </>
      )}
    </>
  );
}
