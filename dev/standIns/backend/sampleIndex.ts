import type {Language} from '@gilnoon/domain';

import type {
  OsmNode,
  OsmTags,
  OsmWay,
} from '../../../server/src/import/osm/OsmElement';
import {SAMPLE_ELEMENTS} from '../../sampleMap';

const NODES_BY_ID = new Map(
  SAMPLE_ELEMENTS.filter(element => element.type === 'node').map(node => [
    node.id,
    node,
  ]),
);

export const SAMPLE_WAYS = SAMPLE_ELEMENTS.filter(
  element => element.type === 'way',
);

export function getNode(id: number): OsmNode {
  const node = NODES_BY_ID.get(id);
  if (!node) {
    throw new Error(`The sample map has no node with id ${id}.`);
  }
  return node;
}

/** Two consecutive nodes of a way, in the way's direction. */
export interface Segment {
  from: OsmNode;
  to: OsmNode;
  tags: OsmTags;
}

export function listSegments({refs, tags = {}}: OsmWay): Segment[] {
  return refs.slice(1).map((ref, index) => ({
    from: getNode(refs[index]),
    to: getNode(ref),
    tags,
  }));
}

export function getLocalizedTag(
  tags: OsmTags,
  key: string,
  language: Language,
): string | null {
  return tags[`${key}:${language}`] ?? tags[key] ?? null;
}

/** Returns `null` for an absent tag: unknown is not "no". */
export function parseYesNo(value: string | undefined): boolean | null {
  return value === undefined ? null : value === 'yes';
}
