import {useAtomValue} from 'jotai';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BackHeader} from '@/components/BackHeader';
import {Button} from '@/components/Button';
import {MessageView} from '@/components/MessageView';
import {ScreenFrame} from '@/components/ScreenFrame';
import {ScrollLayout} from '@/components/ScrollLayout';
import type {RootScreenProps} from '@/navigation/routes';
import {SearchField} from '@/places/components/SearchField';
import {SearchResults} from '@/places/components/SearchResults';
import {listOriginAtom} from '@/places/listOrigin';
import {usePlaceSearch} from '@/places/usePlaceSearch';
import {toNamedPlace, useSavedPlaces} from '@/places/useSavedPlaces';
import type {Place} from '@gilnoon/domain';

import {NearbyStarts} from './NearbyStarts';
import {PlaceSection} from './PlaceSection';

/** Chooses the start or the destination, and returns it to Route setup as a parameter. */
export function RoutePlacePickerScreen({
  navigation,
  route: {
    params: {role, biasPosition},
  },
}: RootScreenProps<'RoutePlacePicker'>): ReactElement {
  const {t} = useTranslation(['routeSetup', 'search']);
  const [text, setText] = useState('');
  const walkerPosition = useAtomValue(listOriginAtom);
  const search = usePlaceSearch(text, biasPosition ?? walkerPosition);
  const {data: savedPlaces, isPending} = useSavedPlaces();
  const namedPlaces = useMemo(
    () => savedPlaces?.map(toNamedPlace) ?? [],
    [savedPlaces],
  );
  const hasNoSuggestion =
    role === 'destination' && !isPending && namedPlaces.length === 0;

  /** `undefined` selects the current location. */
  function selectPlace(place: Place | undefined): void {
    navigation.popTo('RouteSetup', {[role]: place}, {merge: true});
  }

  return (
    <ScreenFrame>
      <ScrollLayout>
        <BackHeader title={t(`picker.title.${role}`)} />
        <SearchField onChangeText={setText} />
        {search.status === 'idle' ? (
          <>
            {role === 'start' && (
              <Button
                variant="secondary"
                icon={LocateFixed}
                label={t('currentLocation')}
                onPress={() => selectPlace(undefined)}
              />
            )}
            <PlaceSection
              title={t('picker.saved')}
              places={namedPlaces}
              onSelect={selectPlace}
            />
            {role === 'start' && <NearbyStarts onSelect={selectPlace} />}
            {hasNoSuggestion && (
              <MessageView
                isCompact
                icon={Search}
                title={t('search:idle')}
                body={t('picker.hint')}
              />
            )}
          </>
        ) : (
          <SearchResults search={search} onSelect={selectPlace} />
        )}
      </ScrollLayout>
    </ScreenFrame>
  );
}
