import type {Unsubscribe} from '@/services/platform';

/** The part of the speech queue that screens use. Guidance alerts interrupt all of these. */
export interface Announcer {
  /** Confirms a control: through the screen reader if one is on, else through the speech engine. */
  confirm(text: string): void;
  /** Speaks a result or a refusal. Replaces an earlier announcement that has not been spoken yet. */
  announce(text: string): void;
  /** Speaks `texts` in order and then calls `onEnd`. The result stops the reading. */
  readAloud(texts: string[], onEnd: () => void): Unsubscribe;
}
