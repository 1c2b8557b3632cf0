import type {ClientBase} from 'pg';

import type {Coordinates} from '@gilnoon/domain';

import {type CopyValue, copyRows} from '../../database/copyRows';
import {PLACE_COLUMNS} from '../../places/placeRow';
import {
  formatDocumentLexemes,
  type SearchDocument,
} from '../../places/search/lexemes';
import {CELL_SIZES_DEG} from '../../places/search/scopes';
import {toSearchKey} from '../../text/searchKey';
import type {ImportedPlace} from './ImportedPlace';

/** Inserts `places` cell by cell, so that a query reads few pages and the search index can skip other regions. */
export async function writePlaces(
  client: ClientBase,
  places: ImportedPlace[],
): Promise<void> {
  const getCellRow = ({lat}: Coordinates): number =>
    Math.floor(lat / CELL_SIZES_DEG[0]);
  const sortedPlaces = [...places].sort(
    (first, second) =>
      getCellRow(first) - getCellRow(second) || first.lon - second.lon,
  );
  await copyRows(
    client,
    `place (${PLACE_COLUMNS}, geom, is_facility, is_landmark)`,
    mapLazily(sortedPlaces, toPlaceRow),
  );
  await copyRows(
    client,
    'place_search (place_id, lat, lon, prominence, names, keywords, address, lexemes)',
    mapLazily(sortedPlaces, toSearchRow),
  );
}

/** Lets PostgreSQL index one chunk of rows while the next is formatted. */
function* mapLazily(
  places: ImportedPlace[],
  toRow: (place: ImportedPlace) => CopyValue[],
): Generator<CopyValue[]> {
  for (const place of places) {
    yield toRow(place);
  }
}

function toPlaceRow(place: ImportedPlace): CopyValue[] {
  const measuredPoints =
    place.category === 'subway' && place.entrances.length > 0
      ? place.entrances
      : [place];
  return [
    place.id,
    place.category,
    place.name.ko,
    place.name.en,
    place.lat,
    place.lon,
    place.address && JSON.stringify(place.address.text),
    place.buildingName && JSON.stringify(place.buildingName),
    place.floor,
    place.isUnderground,
    place.openingHours,
    place.isInRoadMedian,
    JSON.stringify(place.entrances),
    `SRID=4326;MULTIPOINT(${measuredPoints.map(({lat, lon}) => `${lon} ${lat}`).join(',')})`,
    place.category !== 'other',
    place.isLandmark,
  ];
}

function toSearchRow(place: ImportedPlace): CopyValue[] {
  const document: SearchDocument = {
    lat: place.lat,
    lon: place.lon,
    prominence: place.prominence,
    names: toDistinctKeys([place.name.ko, place.name.en, ...place.aliases]),
    keywords: toDistinctKeys(place.keywords),
    addresses:
      place.isAddressSearchable && place.address
        ? toDistinctKeys([
            place.address.shortText.ko,
            place.address.shortText.en,
          ])
        : [],
  };
  return [
    place.id,
    document.lat,
    document.lon,
    document.prominence,
    document.names.join(' '),
    document.keywords.join(' '),
    document.addresses.join(' '),
    formatDocumentLexemes(document),
  ];
}

function toDistinctKeys(texts: string[]): string[] {
  return [...new Set([...new Set(texts)].map(toSearchKey))].filter(Boolean);
}
