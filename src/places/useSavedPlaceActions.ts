import {useMutation} from '@tanstack/react-query';
import {atom, useAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {useAppRuntime} from '@/runtime/AppRuntimeContext';
import {
  MAX_SAVED_NAME_LENGTH,
  type Place,
  type SavedPlace,
} from '@gilnoon/domain';

import {SAVED_PLACES_QUERY_KEY} from './useSavedPlaces';

/** The deletions that can be undone, latest last. They stay until dismissed or until the process ends. */
export const deletedPlacesAtom = atom<SavedPlace[]>([]);

/** Each action speaks its outcome. */
interface SavedPlaceActions {
  /** Saving a place that was just deleted restores its name. */
  savePlace(place: Place): void;
  renamePlace(
    savedPlace: SavedPlace,
    name: string,
    onSuccess: () => void,
  ): void;
  deletePlace(savedPlace: SavedPlace): void;
  /** Set while the latest action has failed. */
  failureMessage: string | null;
}

interface Write {
  action: 'save' | 'rename' | 'delete';
  name: string;
  execute(): Promise<void>;
  onSuccess(): void;
}

export function useSavedPlaceActions(): SavedPlaceActions {
  const {t} = useTranslation('saved');
  const {announcer, queryClient, repositories, services} = useAppRuntime();
  const [deletedPlaces, setDeletedPlaces] = useAtom(deletedPlacesAtom);
  const mutation = useMutation({
    mutationFn: (write: Write) => write.execute(),
    onSuccess(_, {action, name, onSuccess}) {
      onSuccess();
      announcer.confirm(t(`succeeded.${action}`, {name}));
      return queryClient.invalidateQueries({queryKey: SAVED_PLACES_QUERY_KEY});
    },
    onError: (_, {action}) => announcer.announce(t(`failed.${action}`)),
  });

  function createSavedPlace(place: Place): SavedPlace {
    return {
      id: services.createUuid(),
      placeId: place.id,
      customName: Array.from(place.name)
        .slice(0, MAX_SAVED_NAME_LENGTH)
        .join(''),
      lat: place.lat,
      lon: place.lon,
      category: place.category,
      createdAt: new Date(services.clock.now()).toISOString(),
      place,
    };
  }

  function omitPlace(list: SavedPlace[], placeId: string): SavedPlace[] {
    return list.filter(savedPlace => savedPlace.placeId !== placeId);
  }

  return {
    savePlace(place) {
      const deleted = deletedPlaces.find(({placeId}) => placeId === place.id);
      const savedPlace = deleted ?? createSavedPlace(place);
      mutation.mutate({
        action: 'save',
        name: savedPlace.customName,
        execute: () => repositories.savedPlaces.insert(savedPlace),
        onSuccess: () => setDeletedPlaces(list => omitPlace(list, place.id)),
      });
    },
    renamePlace({id}, name, onSuccess) {
      mutation.mutate({
        action: 'rename',
        name,
        execute: () => repositories.savedPlaces.rename(id, name),
        onSuccess,
      });
    },
    deletePlace(savedPlace) {
      mutation.mutate({
        action: 'delete',
        name: savedPlace.customName,
        execute: () => repositories.savedPlaces.remove(savedPlace.id),
        onSuccess: () =>
          setDeletedPlaces(list => [
            ...omitPlace(list, savedPlace.placeId),
            savedPlace,
          ]),
      });
    },
    failureMessage: mutation.isError
      ? t(`failed.${mutation.variables.action}`)
      : null,
  };
}
