import isPointInPolygon from 'point-in-polygon-hao';
import {P, match} from 'ts-pattern';

import {
  COMPASS_SIDES,
  type Category,
  type Coordinates,
  type Entrance,
  type Language,
  type LocalizedText,
  type Place,
  getBearingDeg,
} from '@gilnoon/domain';

import type {
  OsmNode,
  OsmTags,
  OsmWay,
} from '../../../server/src/import/osm/OsmElement';
import {SAMPLE_ELEMENTS} from '../../sampleMap';
import {SAMPLE_WAYS, getLocalizedTag, getNode, parseYesNo} from './sampleIndex';

/** Seoul marks a bus stop in the road's median by this suffix of its name. */
const MEDIAN_STOP_SUFFIX = /\(중\)$/;

/** Every simulated launch lists the places, and classifying all elements would dominate its time. */
const PLACE_CANDIDATES = SAMPLE_ELEMENTS.filter(
  ({tags}) => tags?.name || tags?.amenity,
);

const NAMED_BUILDINGS = SAMPLE_WAYS.filter(
  ({tags}) => tags?.building && tags.name,
);

function getCategory(tags: OsmTags): Category | null {
  return match<OsmTags, Category | null>(tags)
    .with({amenity: 'cafe'}, () => 'cafe')
    .with({shop: 'convenience'}, () => 'convenience')
    .with({amenity: 'toilets'}, () => 'toilet')
    .with({station: 'subway'}, () => 'subway')
    .with({highway: 'bus_stop'}, () => 'bus_stop')
    .with(
      {
        amenity: P.union(
          'library',
          'post_office',
          'townhall',
          'community_centre',
          'police',
        ),
      },
      () => 'public',
    )
    .otherwise(() => (tags.name && !tags.highway ? 'other' : null));
}

function getPlaceName(tags: OsmTags, category: Category): LocalizedText {
  if (category === 'subway') {
    return {ko: `${tags.name}역`, en: `${tags['name:en']} Station`};
  }
  // Toilets are the only unnamed places of the sample.
  return {
    ko: tags.name?.replace(MEDIAN_STOP_SUFFIX, '') ?? '화장실',
    en: tags['name:en'] ?? 'Toilet',
  };
}

function getCenter(element: OsmNode | OsmWay): Coordinates {
  const nodes = element.type === 'node' ? [element] : element.refs.map(getNode);
  const getMidpoint = (values: number[]): number =>
    (Math.min(...values) + Math.max(...values)) / 2;
  return {
    lat: getMidpoint(nodes.map(({lat}) => lat)),
    lon: getMidpoint(nodes.map(({lon}) => lon)),
  };
}

/** Returns the entrances on a building's outline, or the exits in a station's relation. */
function listEntranceNodes(element: OsmNode | OsmWay): OsmNode[] {
  const nodeIds =
    element.type === 'way'
      ? element.refs
      : SAMPLE_ELEMENTS.filter(candidate => candidate.type === 'relation')
          .map(({members}) => members.map(({ref}) => ref))
          .filter(refs => refs.includes(element.id))
          .flat();
  return nodeIds
    .map(getNode)
    .filter(({tags}) => tags?.entrance || tags?.railway === 'subway_entrance')
    .sort((first, second) => first.id - second.id);
}

function classifyEntrance(tags: OsmTags): [Entrance['kind'], LocalizedText] {
  if (tags.railway) {
    return ['subway_exit', {ko: `${tags.ref}번 출구`, en: `Exit ${tags.ref}`}];
  }
  return tags.entrance === 'main'
    ? ['main', {ko: '정문', en: 'Main entrance'}]
    : ['door', {ko: '출입구', en: 'Side entrance'}];
}

function toEntrance(
  {id, lat, lon, tags = {}}: OsmNode,
  place: Coordinates & {id: string},
  language: Language,
): Entrance {
  const [kind, label] = classifyEntrance(tags);
  const sideIndex =
    Math.round(getBearingDeg(place, {lat, lon}) / 45) % COMPASS_SIDES.length;
  return {
    id: `node/${id}`,
    placeId: place.id,
    lat,
    lon,
    kind,
    label: label[language],
    description: getLocalizedTag(tags, 'description', language),
    stepFree: parseYesNo(tags.wheelchair),
    side: COMPASS_SIDES[sideIndex],
  };
}

function getAddress(tags: OsmTags, language: Language): string | null {
  const {'addr:street': street, 'addr:housenumber': houseNumber} = tags;
  if (!street) {
    return null;
  }
  const englishStreet = SAMPLE_ELEMENTS.find(
    element => element.tags?.name === street,
  )?.tags?.['name:en'];
  return language === 'ko'
    ? `${street} ${houseNumber}`
    : `${houseNumber} ${englishStreet}`;
}

function getBuildingName(
  {lat, lon}: OsmNode,
  language: Language,
): string | null {
  const building = NAMED_BUILDINGS.find(({refs}) =>
    isPointInPolygon(
      [lon, lat],
      [refs.map(getNode).map(node => [node.lon, node.lat])],
    ),
  );
  return getLocalizedTag(building?.tags ?? {}, 'name', language);
}

/** OSM counts the street level as 0, Korean floor numbers as 1. */
function getFloor(tags: OsmTags): number | null {
  if (tags.level === undefined) {
    return null;
  }
  const level = Number(tags.level);
  return level < 0 ? level : level + 1;
}

export function listSamplePlaces(language: Language): Place[] {
  return PLACE_CANDIDATES.flatMap(element => {
    const {tags = {}} = element;
    const category = getCategory(tags);
    if (element.type === 'relation' || category === null) {
      return [];
    }
    const location = {
      id: `${element.type}/${element.id}`,
      ...getCenter(element),
    };
    return {
      ...location,
      name: getPlaceName(tags, category)[language],
      category,
      address: getAddress(tags, language),
      buildingName:
        element.type === 'node' ? getBuildingName(element, language) : null,
      floor: getFloor(tags),
      isUnderground: Number(tags.level) < 0,
      openingHours: tags.opening_hours ?? null,
      isInRoadMedian: MEDIAN_STOP_SUFFIX.test(tags.name ?? ''),
      entrances: listEntranceNodes(element).map(node =>
        toEntrance(node, location, language),
      ),
    };
  });
}

/** Returns the sample place whose name in `language` is `name`. */
export function getSamplePlace(name: string, language: Language = 'en'): Place {
  const place = listSamplePlaces(language).find(
    candidate => candidate.name === name,
  );
  if (!place) {
    throw new Error(
      `The sample map has no place named "${name}" in language ${language}.`,
    );
  }
  return place;
}
