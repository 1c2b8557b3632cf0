export type OsmTags = Record<string, string>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  /** Node ids. In an extract, some can be absent. */
  refs: number[];
  tags?: OsmTags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: {type: OsmElement['type']; ref: number; role: string}[];
  tags?: OsmTags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** Batches of elements: a streamed file, or `[elements]` for a map held in memory. */
export type OsmSource = AsyncIterable<OsmElement[]> | Iterable<OsmElement[]>;
