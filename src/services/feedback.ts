import type {HostInstance} from 'react-native';

import type {Language} from '@gilnoon/domain';

export type SpeechAvailability = 'available' | 'no_engine' | 'no_voice';

/** `refused` covers denied audio focus (a phone call) and engine errors. */
export type UtteranceOutcome = 'finished' | 'stopped' | 'refused';

export interface SpeechEngine {
  /** Initializes the engine and selects a voice. Can be called again to re-check. */
  prepare(language: Language): Promise<SpeechAvailability>;
  /**
   * Speaks one utterance at `rate` (0.5 to 2). Never rejects, but stays pending
   * if the platform loses the end event. Call it again only after it has resolved
   * or after `stop`.
   */
  speak(text: string, rate: number): Promise<UtteranceOutcome>;
  stop(): void;
}

export interface ScreenReaderService {
  isEnabled(): boolean;
  announce(text: string): void;
  /** Moves the screen reader's focus to a mounted view. */
  moveFocus(view: HostInstance): void;
}

export type VibrationPattern =
  'turn_left' | 'turn_right' | 'hazard' | 'off_route' | 'aligned' | 'arrival';

export interface VibrationService {
  /** Works in the foreground and the background. The caller checks the vibration setting. */
  vibrate(pattern: VibrationPattern): void;
}

export interface NotificationContent {
  title: string;
  body: string;
  /** The user-visible name of the Android notification channel. */
  channelName: string;
}

/** Never rejects: guidance continues when notifications are refused. */
export interface NotificationService {
  showOffRouteAlert(content: NotificationContent): Promise<void>;
  cancelOffRouteAlert(): Promise<void>;
}

/** Keeps the process running with the screen locked: on Android, the foreground service and a wake lock. */
export interface BackgroundSessionService {
  /** Call it while the app is visible. Resolves to false if the system refuses. */
  start(
    content: NotificationContent & {repeatLabel: string},
    onRepeat: () => void,
  ): Promise<boolean>;
  stop(): Promise<void>;
}
