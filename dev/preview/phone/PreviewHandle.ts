import type {Language, Settings} from '@gilnoon/domain';

import type {LayoutFinding} from '../../layoutAudit/LayoutFinding';
import type {SimulatedPhone} from '../../standIns/createSimulatedPhone';
import type {PhoneConditions} from '../../standIns/phoneState';
import type {VirtualClock} from './createVirtualClock';

/** Passed to phone.html as JSON in the `launch` query parameter. */
export interface LaunchOptions {
  language: Language;
  /** The conditions of the tab's first launch. */
  conditions?: Partial<PhoneConditions>;
  /** Stored before the launch. */
  settings?: Partial<Settings>;
  /** With `false`, every tile request fails. */
  hasTiles?: boolean;
}

export function getPhoneUrl(options: LaunchOptions): string {
  return `/phone.html?${new URLSearchParams({launch: JSON.stringify(options)})}`;
}

/** What phone.html offers to the control panel and the browser tests, which advance its clock. */
export interface PreviewHandle extends SimulatedPhone {
  clock: VirtualClock;
  updateSettings(changes: Partial<Settings>): void;
  auditLayout(): LayoutFinding[];
}

declare global {
  interface Window {
    /** Undefined until the app is mounted. */
    preview: PreviewHandle;
  }
}
