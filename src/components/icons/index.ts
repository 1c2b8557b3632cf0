import Bus from 'lucide-react-native/icons/bus';
import Coffee from 'lucide-react-native/icons/coffee';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import Toilet from 'lucide-react-native/icons/toilet';
import TrainFront from 'lucide-react-native/icons/train-front';

import type {Category, Hazard} from '@gilnoon/domain';

import type {Glyph} from '../Icon';
import {Crosswalk, Elevator, Ramp, Stairs} from './customGlyphs';

export * from './customGlyphs';

export const CATEGORY_GLYPHS: Record<Category, Glyph> = {
  cafe: Coffee,
  convenience: Store,
  toilet: Toilet,
  subway: TrainFront,
  bus_stop: Bus,
  public: Landmark,
  other: MapPin,
};

export const HAZARD_GLYPHS: Record<Exclude<Hazard, 'none'>, Glyph> = {
  crosswalk: Crosswalk,
  stairs: Stairs,
  elevator: Elevator,
  ramp: Ramp,
};
