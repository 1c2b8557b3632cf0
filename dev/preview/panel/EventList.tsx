import {type ReactElement, useEffect, useRef} from 'react';

import type {PhoneEvent, PhoneEventKind} from '../../standIns/eventLog';

const KIND_LABELS: Record<PhoneEventKind, string> = {
  speech: 'Spoken',
  screen_reader: 'Screen reader',
  vibration: 'Vibrated',
  notification: 'Notified',
  system: 'System',
};

interface EventListProps {
  events: PhoneEvent[];
  onClear(): void;
}

function formatElapsedTime(elapsedMs: number): string {
  const seconds = Math.floor(elapsedMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function EventList({events, onClear}: EventListProps): ReactElement {
  const listRef = useRef<HTMLOListElement>(null);
  useEffect(() => {
    listRef.current?.scrollTo({top: listRef.current.scrollHeight});
  }, [events.length]);

  return (
    <section className="card log" aria-label="Log">
      <header>
        <h2>Log</h2>
        <button onClick={onClear}>Clear</button>
      </header>
      {events.length === 0 && (
        <p className="hint">
          What the app speaks, vibrates and notifies appears here.
        </p>
      )}
      <ol ref={listRef}>
        {events.map(({timeMs, kind, text}, index) => (
          <li key={index} data-kind={kind}>
            <time>{formatElapsedTime(timeMs - events[0].timeMs)}</time>
            <span className="kind">{KIND_LABELS[kind]}</span>
            <span>{text}</span>
          </li>
        ))}
      </ol>
    </section>
  );
}
