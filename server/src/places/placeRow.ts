import type {Category, Language, LocalizedText, Place} from '@gilnoon/domain';

import type {StoredEntrance} from './StoredEntrance';

export const PLACE_COLUMNS = `id, category, name, name_en, lat, lon, address, building_name,
  floor, is_underground, opening_hours, is_in_road_median, entrances`;

export interface PlaceRow {
  id: string;
  category: Category;
  name: string;
  name_en: string;
  lat: number;
  lon: number;
  address: LocalizedText | null;
  building_name: LocalizedText | null;
  floor: number | null;
  is_underground: boolean;
  opening_hours: string | null;
  is_in_road_median: boolean;
  entrances: StoredEntrance[];
}

export function selectName(
  row: {name: string; name_en: string},
  language: Language,
): string {
  return language === 'ko' ? row.name : row.name_en;
}

export function toPlace(row: PlaceRow, language: Language): Place {
  return {
    id: row.id,
    name: selectName(row, language),
    category: row.category,
    lat: row.lat,
    lon: row.lon,
    address: row.address?.[language] ?? null,
    buildingName: row.building_name?.[language] ?? null,
    floor: row.floor,
    isUnderground: row.is_underground,
    openingHours: row.opening_hours,
    isInRoadMedian: row.is_in_road_median,
    entrances: row.entrances.map(entrance => ({
      ...entrance,
      placeId: row.id,
      label: entrance.label[language],
      description: entrance.description?.[language] ?? null,
    })),
  };
}
