import type {
  Coordinates,
  FacilityCategory,
  Language,
  Place,
  ReverseResult,
} from '@gilnoon/domain';

export interface NearbyQuery {
  position: Coordinates;
  /** `null` selects every facility category. */
  category: FacilityCategory | null;
  radiusM: number;
  language: Language;
}

export interface SearchQuery {
  text: string;
  position: Coordinates | null;
  language: Language;
}

/** Each method rejects only when the database fails. */
export interface PlaceRepository {
  /** Nearest first. */
  findNearby(query: NearbyQuery): Promise<Place[]>;
  /** Best match first. */
  search(query: SearchQuery): Promise<Place[]>;
  reverseGeocode(
    position: Coordinates,
    language: Language,
  ): Promise<ReverseResult>;
  findEntrancePosition(entranceId: string): Promise<Coordinates | null>;
  /** Returns the position of every entrance inside an active service area, by entrance id. */
  loadServiceAreaEntrances(): Promise<Map<string, Coordinates>>;
}
