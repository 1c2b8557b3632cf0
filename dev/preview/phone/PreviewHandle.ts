import type {Language, Settings} from '@gilnoon/domain';

import type {LayoutFinding} from '../../layoutAudit/LayoutFinding';
import type {SimulatedPhone} from '../../standIns/createSimulatedPhone';
import type {PhoneConditions} from '../../standIns/phoneState';
import type {VirtualClock} from './createVirtualClock';

/** Passed to phone.html as JSON in the `launch` query parameter. */
export interface LaunchOptions {
  language: Language;
  /** The conditions of the first launch. */
  conditions?: Partial<PhoneConditions>;
  /** Stored before the launch. */
  settings?: Partial<Settings>;
  /** With `false`, every tile request fails. */
  hasTiles?: boolean;
  /** `false` saves the cost of WebGL where nobody sees the map. */
  isBaseMapDrawn?: boolean;
}

export function getPhoneUrl(options: LaunchOptions): string {
  return `/phone.html?${new URLSearchParams({launch: JSON.stringify(options)})}`;
}

/** What phone.html offers to the control panel and the browser tests, which advance its clock. */
export interface PreviewHandle extends SimulatedPhone {
  clock: VirtualClock;
  updateSettings(changes: Partial<Settings>): void;
  /** Launches the app again with the same storage and conditions, and replaces `window.preview`. */
  restart(): Promise<void>;
  /** Like `restart`, but with empty storage. */
  reinstall(options: LaunchOptions): Promise<void>;
}

declare global {
  interface Window {
    /** Undefined until the app is mounted. */
    preview: PreviewHandle;
    auditLayout(): LayoutFinding[];
  }
}
