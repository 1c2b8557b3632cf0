import type {Maneuver} from '@gilnoon/domain';

import type {Feature} from './findFeatures';

export interface StepPosition {
  offsetM: number;
  maneuver: Maneuver;
  feature: Feature | null;
}
