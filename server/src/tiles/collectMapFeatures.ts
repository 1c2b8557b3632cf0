import type {Feature, MultiLineString, Polygon, Position} from 'geojson';
import isPointInPolygon from 'point-in-polygon-hao';

import type {MapRoadClass} from '@gilnoon/domain';

import type {OsmRelation, OsmSource, OsmWay} from '../import/osm/OsmElement';
import {getRoadClass, isVisibleBuilding} from './classifyFeature';
import {joinRings} from './joinRings';
import {isInCoverage} from './tileCoverage';

export interface MapFeatures {
  buildings: Feature<Polygon>[];
  roads: Feature<MultiLineString, {class: MapRoadClass}>[];
}

/** Holds only what lies around the service areas, so memory does not grow with the file. */
class FeatureCollector {
  readonly features: MapFeatures = {buildings: [], roads: []};
  private readonly positionsByNodeId = new Map<number, Position>();
  /** Ways with every node present: the possible members of a building relation. */
  private readonly nodeIdsByWayId = new Map<number, number[]>();

  addNode(id: number, position: Position): void {
    this.positionsByNodeId.set(id, position);
  }

  addWay({id, refs, tags = {}}: OsmWay): void {
    const lines = this.splitAtMissingNodes(refs);
    if (lines.length === 0) {
      return;
    }
    const roadClass = getRoadClass(tags);
    if (roadClass !== null) {
      this.features.roads.push({
        type: 'Feature',
        properties: {class: roadClass},
        geometry: {type: 'MultiLineString', coordinates: lines},
      });
    }
    if (lines[0].length === refs.length) {
      this.nodeIdsByWayId.set(id, refs);
      if (isVisibleBuilding(tags)) {
        this.addBuilding([refs], []);
      }
    }
  }

  addRelation({members, tags = {}}: OsmRelation): void {
    if (tags.type !== 'multipolygon' || !isVisibleBuilding(tags)) {
      return;
    }
    const getWays = (isInner: boolean): number[][] =>
      members
        .filter(
          ({type, role}) => type === 'way' && (role === 'inner') === isInner,
        )
        .map(({ref}) => this.nodeIdsByWayId.get(ref))
        .filter(nodeIds => nodeIds !== undefined);
    this.addBuilding(getWays(false), getWays(true));
  }

  private addBuilding(outerWays: number[][], innerWays: number[][]): void {
    const innerRings = this.buildRings(innerWays);
    for (const outerRing of this.buildRings(outerWays)) {
      const courtyards = innerRings.filter(
        ([vertex]) => isPointInPolygon(vertex, [outerRing]) !== false,
      );
      this.features.buildings.push({
        type: 'Feature',
        properties: {},
        geometry: {type: 'Polygon', coordinates: [outerRing, ...courtyards]},
      });
    }
  }

  private buildRings(ways: number[][]): Position[][] {
    return joinRings(ways).map(ring =>
      ring.map(nodeId => this.positionsByNodeId.get(nodeId)!),
    );
  }

  /** Bridging a gap would draw a road where there is none. */
  private splitAtMissingNodes(nodeIds: number[]): Position[][] {
    const lines: Position[][] = [[]];
    for (const nodeId of nodeIds) {
      const position = this.positionsByNodeId.get(nodeId);
      const currentLine = lines.at(-1)!;
      if (position !== undefined) {
        currentLine.push(position);
      } else if (currentLine.length > 0) {
        lines.push([]);
      }
    }
    return lines.filter(line => line.length >= 2);
  }
}

/** Reads `osm` in one pass. An element must follow those that it refers to, as in a sorted PBF file. */
export async function collectMapFeatures(osm: OsmSource): Promise<MapFeatures> {
  const collector = new FeatureCollector();
  for await (const batch of osm) {
    for (const element of batch) {
      if (element.type === 'way') {
        collector.addWay(element);
      } else if (element.type === 'relation') {
        collector.addRelation(element);
      } else if (isInCoverage(element)) {
        collector.addNode(element.id, [element.lon, element.lat]);
      }
    }
  }
  return collector.features;
}
