import type {Category, Coordinates, LocalizedText} from '@gilnoon/domain';

import type {StoredEntrance} from '../../places/StoredEntrance';
import type {PlaceAddress} from './address';
import type {Bounds} from './geometry';

export interface ImportedPlace extends Coordinates {
  id: string;
  source: 'osm' | 'open_data';
  /** The position of the record that supplies `id`. A merge does not move it, so exactly one tile writes each id. */
  sourcePosition: Coordinates;
  category: Category;
  name: LocalizedText;
  /** The name without its branch, in one spelling per brand. Duplicates share it. */
  baseNameKey: string;
  /** The search key of the branch (강남역점), or ''. */
  branchKey: string;
  /** Further names that search accepts. */
  aliases: string[];
  /** Words for its kind that search accepts. */
  keywords: string[];
  /** Added to the search score: 0 for a shop, negative for what is named after something else. */
  prominence: number;
  address: PlaceAddress | null;
  /** False for a tenant whose building answers a search for the address. */
  isAddressSearchable: boolean;
  buildingName: LocalizedText | null;
  floor: number | null;
  isUnderground: boolean;
  openingHours: string | null;
  isInRoadMedian: boolean;
  stopNumber: string | null;
  entrances: StoredEntrance[];
  /** The extent of its outline; null for a point. */
  bounds: Bounds | null;
  /** Whether Where am I may name it. */
  isLandmark: boolean;
}

type RequiredFields = 'id' | 'source' | 'category' | 'name' | 'lat' | 'lon';

export function createPlace(
  fields: Pick<ImportedPlace, RequiredFields> & Partial<ImportedPlace>,
): ImportedPlace {
  return {
    sourcePosition: {lat: fields.lat, lon: fields.lon},
    baseNameKey: '',
    branchKey: '',
    aliases: [],
    keywords: [],
    prominence: 0,
    address: null,
    isAddressSearchable: false,
    buildingName: null,
    floor: null,
    isUnderground: false,
    openingHours: null,
    isInRoadMedian: false,
    stopNumber: null,
    entrances: [],
    bounds: null,
    isLandmark: false,
    ...fields,
  };
}

/** Row numbers change between editions of a file, so an open-data id derives from the position. */
export function createPositionId(
  prefix: string,
  {lat, lon}: Coordinates,
): string {
  return `${prefix}:${lat.toFixed(6)},${lon.toFixed(6)}`;
}
