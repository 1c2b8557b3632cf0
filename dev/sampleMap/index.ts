import type {Coordinates} from '@gilnoon/domain';

import type {OsmElement} from '../../server/src/import/osm/OsmElement';
import {toCoordinates} from './MapBuilder';
import {buildDistrict} from './buildDistrict';
import {BUSAN} from './busan';
import {GANGNAM} from './gangnam';
import {SINCHON} from './sinchon';

const ELEMENT_TYPE_ORDER = ['node', 'way', 'relation'];

/** The invented map, ordered as in a PBF file: nodes, ways, relations. */
export const SAMPLE_ELEMENTS: OsmElement[] = [GANGNAM, SINCHON, BUSAN]
  .flatMap(buildDistrict)
  .sort(
    (first, second) =>
      ELEMENT_TYPE_ORDER.indexOf(first.type) -
      ELEMENT_TYPE_ORDER.indexOf(second.type),
  );

export const SAMPLE_POSITIONS = {
  /** The default position: on a sidewalk, with a toilet 40 m due east. */
  gangnam: toCoordinates(GANGNAM, [14, 60]),
  /** On a sidewalk, 400 m from Sinchon Welfare Center. */
  sinchon: toCoordinates(SINCHON, [7, 40]),
  /** Inside the Gangnam service area, with no place within 300 m and no path nearby. */
  outskirts: toCoordinates(GANGNAM, [0, -850]),
  /** Outside every service area. */
  busan: BUSAN.origin,
} satisfies Record<string, Coordinates>;
