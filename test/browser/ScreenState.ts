import {readdirSync} from 'node:fs';
import path from 'node:path';

import type {Settings} from '@gilnoon/domain';

import type {LayoutFindingKind} from '../../dev/layoutAudit/LayoutFinding';
import type {PhoneConditions} from '../../dev/standIns/phoneState';
import type {PhoneDriver} from './PhoneDriver';

/** One state of a screen. It is reached once per language, and then shown in each theme, text scale and size. */
export interface ScreenState {
  conditions?: Partial<PhoneConditions>;
  /** The settings at launch. With `textScale`, the state is shown only at that scale and above. */
  settings?: Partial<Settings>;
  hasTiles?: boolean;
  /** Leads from the launch to the state. It must end by waiting for something that only this state shows. */
  arrange(phone: PhoneDriver): Promise<void>;
  /** Findings that are the design, such as a row that is swiped off the screen. */
  expectedFindings?: LayoutFindingKind[];
}

/** The default export of a file in states/, keyed by state name. */
export type ScreenStates = Record<string, ScreenState>;

const STATES_DIRECTORY = path.join(__dirname, 'states');

/** Returns every state, named `<file>.<key>`. */
export function listScreenStates(): [name: string, state: ScreenState][] {
  return readdirSync(STATES_DIRECTORY).flatMap(fileName => {
    const states: ScreenStates = require(
      path.join(STATES_DIRECTORY, fileName),
    ).default;
    return Object.entries(states).map(([key, state]): [string, ScreenState] => [
      `${path.parse(fileName).name}.${key}`,
      state,
    ]);
  });
}
