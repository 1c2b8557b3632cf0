import type {Maneuver} from '@gilnoon/domain';

import type {Feature} from './Feature';

export interface StepPosition {
  offsetM: number;
  maneuver: Maneuver;
  feature: Feature | null;
}
