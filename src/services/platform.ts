import type {Language} from '@gilnoon/domain';

export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Fires in the background too, while a background session runs. The result cancels the timer. */
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
}

export interface AppStateService {
  isForeground(): boolean;
  watchForeground(onChange: (isForeground: boolean) => void): Unsubscribe;
}

export interface NetworkService {
  /** Reports the current state soon after subscribing, then each change. */
  watchConnectivity(onChange: (isConnected: boolean) => void): Unsubscribe;
}

export interface KeepAwakeService {
  /** Keeps the screen on until the result is called. */
  acquire(): Unsubscribe;
}

export interface DeviceInfo {
  /** Korean if the phone's language is Korean, else English. */
  language: Language;
  systemFontScale: number;
}
