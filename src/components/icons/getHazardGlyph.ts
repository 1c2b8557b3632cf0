import CarFront from 'lucide-react-native/icons/car-front';

import type {Step} from '@gilnoon/domain';

import {HAZARD_GLYPHS, StairsDown} from '.';
import type {Glyph} from '../Icon';

/** For a step with a hazard or a crossing. A crossing without a crosswalk shows a car, never the stripes. */
export function getHazardGlyph({hazard, crossing, stairs}: Step): Glyph {
  if (hazard === 'none' || crossing?.kind === 'unmarked') {
    return CarFront;
  }
  return stairs?.direction === 'down' ? StairsDown : HAZARD_GLYPHS[hazard];
}
