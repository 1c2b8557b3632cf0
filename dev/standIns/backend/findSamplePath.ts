import createGraph from 'ngraph.graph';
import {aStar} from 'ngraph.path';

import {type Coordinates, getDistanceM} from '@gilnoon/domain';

import type {OsmTags} from '../../../server/src/import/osm/OsmElement';
import {findNearestPoint} from '../findNearestPoint';
import {SAMPLE_WAYS, listSegments} from './sampleIndex';

const MAX_APPROACH_M = 150;
/** A shorter leg has no meaningful bearing. */
const MIN_LEG_M = 0.5;

interface Vertex extends Coordinates {
  id: number | string;
  tags?: OsmTags;
}

/** A straight part of a path. `tags` is `null` for the link between the path and an endpoint. */
export interface Leg {
  from: Vertex;
  to: Vertex;
  tags: OsmTags | null;
  /** True when it is walked against the direction of its way. */
  isReversed: boolean;
}

const WALKABLE_SEGMENTS = SAMPLE_WAYS.filter(
  ({tags}) => tags?.highway === 'footway' || tags?.highway === 'steps',
).flatMap(listSegments);

/** Connects `endpoint` to the nearest path by splitting that path's leg. Returns `legs` unchanged if it is too far. */
function connectEndpoint(legs: Leg[], endpoint: Vertex): Leg[] {
  const {segment, point, distanceM} = findNearestPoint(
    endpoint,
    legs.filter(({tags}) => tags !== null && tags.footway !== 'crossing'),
  );
  if (distanceM > MAX_APPROACH_M) {
    return legs;
  }
  const junction = {...point, id: `${endpoint.id} junction`};
  return [
    ...legs.filter(leg => leg !== segment),
    {...segment, to: junction},
    {...segment, from: junction},
    {from: endpoint, to: junction, tags: null, isReversed: false},
  ];
}

/** Returns the shortest path over the sample's footways, or no legs if there is none. */
export function findSamplePath(
  start: Coordinates,
  destination: Coordinates,
): Leg[] {
  const legs = [
    {...start, id: 'start'},
    {...destination, id: 'destination'},
  ].reduce(
    connectEndpoint,
    WALKABLE_SEGMENTS.map((segment): Leg => ({...segment, isReversed: false})),
  );

  const graph = createGraph<undefined, Leg>();
  graph.addNode('start');
  graph.addNode('destination');
  for (const leg of legs) {
    graph.addLink(leg.from.id, leg.to.id, leg);
    graph.addLink(leg.to.id, leg.from.id, {
      ...leg,
      from: leg.to,
      to: leg.from,
      isReversed: true,
    });
  }
  const nodes = aStar(graph, {
    oriented: true,
    distance: (_from, _to, {data}) => getDistanceM(data.from, data.to),
  })
    .find('start', 'destination')
    .reverse();
  return nodes
    .slice(1)
    .flatMap(
      (node, index) => graph.getLink(nodes[index].id, node.id)?.data ?? [],
    )
    .filter(({from, to}) => getDistanceM(from, to) >= MIN_LEG_M);
}
