import type {MapRoadClass} from '@gilnoon/domain';

import type {OsmTags} from '../import/osm/OsmElement';

const HIGHWAYS_BY_CLASS: Record<MapRoadClass, string[]> = {
  major: ['motorway', 'trunk', 'primary'],
  secondary: ['secondary', 'tertiary', 'busway'],
  street: [
    'residential',
    'unclassified',
    'living_street',
    'pedestrian',
    'motorway_link',
    'trunk_link',
    'primary_link',
    'secondary_link',
    'tertiary_link',
  ],
  alley: ['service', 'track'],
  path: ['footway', 'path', 'steps', 'cycleway'],
};

const CLASS_BY_HIGHWAY = new Map(
  Object.entries(HIGHWAYS_BY_CLASS).flatMap(([roadClass, highways]) =>
    highways.map(highway => [highway, roadClass as MapRoadClass]),
  ),
);

/** Lines that run along or across a drawn road, and would only blur its edge. */
function isRoadDetail(tags: OsmTags): boolean {
  return (
    ['sidewalk', 'crossing', 'traffic_island'].includes(tags.footway) ||
    tags.cycleway === 'crossing' ||
    tags.service === 'parking_aisle'
  );
}

function isBelowGround(tags: OsmTags): boolean {
  return (
    tags.tunnel === 'yes' ||
    tags.location === 'underground' ||
    Number(tags.layer) < 0 ||
    Number(tags.level) < 0
  );
}

/** Returns `null` for a way that the map does not draw as a road. */
export function getRoadClass(tags: OsmTags): MapRoadClass | null {
  const isHidden =
    isBelowGround(tags) ||
    isRoadDetail(tags) ||
    tags.indoor === 'yes' ||
    tags.area === 'yes';
  return isHidden ? null : (CLASS_BY_HIGHWAY.get(tags.highway) ?? null);
}

export function isVisibleBuilding(tags: OsmTags): boolean {
  return (
    tags.building !== undefined &&
    tags.building !== 'no' &&
    !isBelowGround(tags)
  );
}
