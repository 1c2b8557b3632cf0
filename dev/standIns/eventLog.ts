import type {Clock} from '@/services/platform';

export type PhoneEventKind =
  'speech' | 'screen_reader' | 'vibration' | 'notification' | 'system';

export interface PhoneEvent {
  timeMs: number;
  kind: PhoneEventKind;
  text: string;
}

/** What the app made the simulated phone do, oldest first. */
export interface EventLog {
  record(kind: PhoneEventKind, text: string): void;
  getEvents(): PhoneEvent[];
  getTexts(kind: PhoneEventKind): string[];
  clear(): void;
}

export function createEventLog(clock: Clock): EventLog {
  let events: PhoneEvent[] = [];
  return {
    record(kind, text) {
      events = [...events, {timeMs: clock.now(), kind, text}];
    },
    getEvents: () => events,
    getTexts: kind =>
      events.filter(event => event.kind === kind).map(({text}) => text),
    clear() {
      events = [];
    },
  };
}
