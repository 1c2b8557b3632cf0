import type {BackendApi} from '@/api/BackendApi';
import type {Repositories} from '@/storage/createRepositories';
import {
  type Coordinates,
  FACILITY_CATEGORIES,
  type ReverseResult,
} from '@gilnoon/domain';

import {getCell} from './geohashCell';
import {readCachedFacilities} from './loadFacilities';
import {selectNearbyPlaces} from './measurePlace';
import {toNamedPlace} from './useSavedPlaces';

/** A saved place farther away than this does not tell the walker where they are. */
const MAX_LANDMARK_DISTANCE_M = 1000;

export interface Whereabouts extends ReverseResult {
  isSavedData: boolean;
}

/** Asks the server. If that fails, the landmark is the nearest cached or saved place. Rejects if there is none. */
export async function findWhereabouts(
  api: BackendApi,
  repositories: Repositories,
  position: Coordinates,
): Promise<Whereabouts> {
  try {
    return {...(await api.reverseGeocode(position)), isSavedData: false};
  } catch (error) {
    const [savedPlaces, cached] = await Promise.all([
      repositories.savedPlaces.findAll(),
      readCachedFacilities(
        repositories.facilityCache,
        getCell(position),
        FACILITY_CATEGORIES,
      ),
    ]);
    const [landmark] = selectNearbyPlaces(
      [...savedPlaces.map(toNamedPlace), ...(cached?.places ?? [])],
      position,
      MAX_LANDMARK_DISTANCE_M,
    );
    if (!landmark) {
      throw error;
    }
    return {street: null, landmark, isSavedData: true};
  }
}
