import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ScreenFrame} from '@/components/ScreenFrame';
import {ScreenHeading} from '@/components/ScreenHeading';
import {RowList} from '@/places/components/RowList';
import {SensorStatus} from '@/places/components/SensorStatus';
import {WriteFailure} from '@/places/components/WriteFailure';
import {useSavedPlaceActions} from '@/places/useSavedPlaceActions';
import {useSavedPlaces} from '@/places/useSavedPlaces';
import type {SavedPlace} from '@gilnoon/domain';

import {EmptySavedList} from './components/EmptySavedList';
import {RenameSheet} from './components/RenameSheet';
import {SavedPlaceRow} from './components/SavedPlaceRow';
import {UndoBar} from './components/UndoBar';

export function SavedScreen(): ReactElement {
  const {t} = useTranslation();
  const {data: savedPlaces = [], status, refetch} = useSavedPlaces();
  const {savePlace, deletePlace, failureMessage} = useSavedPlaceActions();
  const [placeToRename, setPlaceToRename] = useState<SavedPlace | null>(null);
  return (
    <ScreenFrame>
      <RowList
        items={savedPlaces}
        renderRow={savedPlace => (
          <SavedPlaceRow
            savedPlace={savedPlace}
            onRename={setPlaceToRename}
            onDelete={deletePlace}
          />
        )}
        headerElement={
          <View className="gap-3 px-4 pb-1 pt-2">
            <ScreenHeading className="pt-2">{t('tabs.Saved')}</ScreenHeading>
            <WriteFailure message={failureMessage} />
            {savedPlaces.length > 0 && <SensorStatus />}
          </View>
        }
        footerElement={
          savedPlaces.length > 0 ? null : (
            <View className="grow px-4 pb-3">
              <EmptySavedList status={status} onRetry={() => refetch()} />
            </View>
          )
        }
      />
      <UndoBar onRestore={savePlace} />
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
