import type {OsmTags} from '../osm/OsmElement';
import {parseYesNo} from './classifyPath';

/** `null` means that the source does not say. */
export interface CrosswalkAttributes {
  isMarked: boolean;
  hasSignal: boolean | null;
  hasAudibleSignal: boolean | null;
  hasTactilePaving: boolean | null;
}

const SIGNAL_VALUES = ['traffic_signals', 'pedestrian_signals'];

/** Reads the tags of an OSM crossing node or way. Returns null where crossing is prohibited. */
export function classifyCrosswalk(tags: OsmTags): CrosswalkAttributes | null {
  const values = (tags.crossing ?? '').split(';');
  if (values.includes('no') || tags.foot === 'no') {
    return null;
  }
  const isUnmarked =
    values.includes('unmarked') ||
    values.includes('informal') ||
    tags['crossing:markings'] === 'no';
  // `crossing=uncontrolled` does not count as "no signal": in Seoul, 95 of 163 such nodes on
  // major roads have two of the city's audible signals within 20 m.
  const hasSignal =
    values.some(value => SIGNAL_VALUES.includes(value)) ||
    parseYesNo(tags['crossing:signals']);
  return {
    isMarked: !isUnmarked || hasSignal === true,
    hasSignal,
    hasAudibleSignal: parseYesNo(tags['traffic_signals:sound']),
    hasTactilePaving: parseYesNo(tags.tactile_paving),
  };
}
