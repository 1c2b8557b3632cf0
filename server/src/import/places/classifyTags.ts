import type {Category} from '@gilnoon/domain';

import {matchBrand} from '../../text/brands';
import type {OsmTags} from '../osm/OsmElement';

/** A named feature with one of these keys is a place. */
const BUSINESS_KEYS = [
  'amenity',
  'shop',
  'office',
  'craft',
  'healthcare',
  'tourism',
  'leisure',
  'historic',
];
export const PLACE_TAG_KEYS = [
  ...BUSINESS_KEYS,
  'building',
  'landuse',
  'place',
  'addr:housenumber',
];

const SITE_LANDUSES = new Set([
  'residential',
  'commercial',
  'retail',
  'religious',
  'education',
  'cemetery',
]);
const PUBLIC_AMENITIES = new Set([
  'townhall',
  'library',
  'police',
  'post_office',
  'fire_station',
  'community_centre',
  'social_facility',
  'courthouse',
  'public_building',
]);
const PUBLIC_NAME = /(주민센터|행정복지센터|보건소|보건지소|복지관)$/;
/** Street furniture, which is named after the place beside it. */
const IGNORED_AMENITIES = new Set([
  'bicycle_rental',
  'bicycle_parking',
  'bench',
  'charging_station',
  'drinking_water',
  'parking_entrance',
  'parking_space',
  'post_box',
  'recycling',
  'shelter',
  'taxi',
  'telephone',
  'vending_machine',
  'waste_basket',
]);
const LIFECYCLE_KEYS = ['disused', 'abandoned', 'demolished', 'proposed'];
const CLOSED_NAME =
  /폐업|폐점|폐쇄|공사 ?중|[(월년 양]예정\)?$|\((가상|미정차|경유)\)/;
/** "(구)성남동주민센터" is the building that the office has left. */
const FORMER_NAME = /^\(?구\)/;
const SIGHT_TAGS = {
  amenity: [
    'university',
    'college',
    'hospital',
    'marketplace',
    'bus_station',
    'arts_centre',
  ],
  leisure: ['park', 'stadium'],
  shop: ['mall', 'department_store'],
  tourism: ['attraction', 'museum', 'theme_park', 'zoo'],
};

export const PROMINENCE = {
  station: 5,
  famousSight: 4,
  famous: 2,
  sight: 1,
  ordinary: 0,
  buildingBlock: -1,
  busStop: -2.5,
};

export function isPrivateOrDisused(tags: OsmTags): boolean {
  return (
    ['private', 'no', 'military'].includes(tags.access) ||
    tags.landuse === 'military' ||
    'military' in tags ||
    ['construction', 'ruins'].includes(tags.building) ||
    tags.landuse === 'construction' ||
    tags.shop === 'vacant' ||
    ['closed', 'off'].includes(tags.opening_hours) ||
    LIFECYCLE_KEYS.some(key => tags[key] === 'yes' || tags.station === key) ||
    (!isBusiness(tags) &&
      Object.keys(tags).some(key =>
        /^(disused|abandoned|demolished):/.test(key),
      )) ||
    CLOSED_NAME.test(tags.name ?? '')
  );
}

/** Returns null for a feature that is not a place. Stations are built separately. */
export function getCategory(tags: OsmTags): Category | null {
  if (tags.highway === 'bus_stop') {
    return 'bus_stop';
  }
  if (tags.amenity === 'toilets') {
    // A walker cannot count on a toilet that is reserved for customers.
    return tags.access === 'customers' ? null : 'toilet';
  }
  if (tags.building === 'train_station' && !isBusiness(tags)) {
    return null;
  }
  if (tags.amenity === 'cafe') {
    return 'cafe';
  }
  if (tags.shop === 'convenience') {
    return 'convenience';
  }
  if (
    IGNORED_AMENITIES.has(tags.amenity) ||
    (tags.tourism === 'information' && tags.information !== 'office')
  ) {
    return null;
  }
  if (
    PUBLIC_AMENITIES.has(tags.amenity) ||
    tags.office === 'government' ||
    PUBLIC_NAME.test(tags.name ?? '')
  ) {
    return FORMER_NAME.test(tags.name ?? '') ? 'other' : 'public';
  }
  const isPlace =
    isBusiness(tags) ||
    isBuilding(tags) ||
    SITE_LANDUSES.has(tags.landuse) ||
    tags.place === 'square' ||
    'addr:housenumber' in tags;
  return isPlace ? 'other' : null;
}

export function getProminence(tags: OsmTags, category: Category): number {
  // The branches of a chain rank by distance alone, although some carry the chain's Wikidata id.
  if (
    ['cafe', 'convenience'].includes(category) ||
    matchBrand(tags.name ?? '')
  ) {
    return PROMINENCE.ordinary;
  }
  const isSight = Object.entries(SIGHT_TAGS).some(([key, values]) =>
    values.includes(tags[key]),
  );
  if ('wikidata' in tags) {
    return isSight ? PROMINENCE.famousSight : PROMINENCE.famous;
  }
  return isSight || category === 'public' || tags.amenity === 'school'
    ? PROMINENCE.sight
    : PROMINENCE.ordinary;
}

export function isBuilding(tags: OsmTags): boolean {
  return 'building' in tags && tags.building !== 'no';
}

export function isBusiness(tags: OsmTags): boolean {
  return BUSINESS_KEYS.some(key => key in tags);
}
