import type {OsmTags} from '../../server/src/import/osm/OsmElement';
import {toNameTags} from './MapBuilder';

export const CAFE = {amenity: 'cafe'};
export const CONVENIENCE_STORE = {shop: 'convenience'};
export const TOILET = {amenity: 'toilets'};
export const BUS_STOP = {highway: 'bus_stop'};
export const STATION = {railway: 'station', station: 'subway'};
export const SUBWAY_EXIT = {railway: 'subway_entrance'};
export const FOOTWAY = {highway: 'footway'};

export function addName(tags: OsmTags, ko: string, en: string): OsmTags {
  return {...tags, ...toNameTags([ko, en])};
}

export function addDescription(tags: OsmTags, ko: string, en: string): OsmTags {
  return {...tags, ...toNameTags([ko, en], 'description')};
}

export function createAddressTags(
  street: string,
  houseNumber: number,
): OsmTags {
  return {'addr:street': street, 'addr:housenumber': String(houseNumber)};
}
