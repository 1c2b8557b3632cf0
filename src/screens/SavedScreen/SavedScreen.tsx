import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';

import {ScreenFrame} from '@/components/ScreenFrame';
import {ScreenHeading} from '@/components/ScreenHeading';
import {SensorStatus} from '@/places/components/SensorStatus';
import {WriteFailure} from '@/places/components/WriteFailure';
import {useSavedPlaceActions} from '@/places/useSavedPlaceActions';
import {useSavedPlaces} from '@/places/useSavedPlaces';
import {useTextScale} from '@/theme/useTextScale';
import type {SavedPlace} from '@gilnoon/domain';

import {EmptySavedList} from './components/EmptySavedList';
import {RenameSheet} from './components/RenameSheet';
import {SavedPlaceRow} from './components/SavedPlaceRow';
import {UndoBar} from './components/UndoBar';

export function SavedScreen(): ReactElement {
  const {t} = useTranslation();
  const {isStacked} = useTextScale();
  const {data: savedPlaces = [], status, refetch} = useSavedPlaces();
  const {savePlace, deletePlace, failureMessage} = useSavedPlaceActions();
  const [placeToRename, setPlaceToRename] = useState<SavedPlace | null>(null);
  const notices = (
    <>
      <WriteFailure message={failureMessage} />
      <UndoBar onRestore={savePlace} />
    </>
  );
  return (
    <ScreenFrame>
      <FlatList
        data={savedPlaces}
        keyExtractor={({id}) => id}
        renderItem={({item}) => (
          <SavedPlaceRow
            savedPlace={item}
            onRename={setPlaceToRename}
            onDelete={deletePlace}
          />
        )}
        removeClippedSubviews={false}
        contentContainerClassName="grow pt-2"
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-1">
            <ScreenHeading>{t('tabs.Saved')}</ScreenHeading>
            {isStacked && notices}
            {savedPlaces.length > 0 && <SensorStatus />}
          </View>
        }
        ListEmptyComponent={
          <View className="grow px-4">
            <EmptySavedList status={status} onRetry={() => refetch()} />
          </View>
        }
      />
      {!isStacked && <View className="gap-2 px-4 py-1.5">{notices}</View>}
      {placeToRename && (
        <RenameSheet
          savedPlace={placeToRename}
          onDelete={deletePlace}
          onClose={() => setPlaceToRename(null)}
        />
      )}
    </ScreenFrame>
  );
}
