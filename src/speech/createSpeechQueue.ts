import type {createStore} from 'jotai/vanilla';

import {settingsAtom} from '@/atoms/settings';
import {speechAvailabilityAtom} from '@/atoms/speech';
import type {Services} from '@/services/Services';
import type {UtteranceOutcome} from '@/services/feedback';
import type {Unsubscribe} from '@/services/platform';

import type {SpeechQueue, UtteranceKind} from './SpeechQueue';
import {createUtterancePlayer} from './createUtterancePlayer';
import {spellKoreanNumberLabels} from './korean';

/** Fixed text cannot be brought up to date, so it is dropped once the user has moved on from the action. */
const FIXED_TEXT_TIMEOUT_MS = 20_000;

interface Dependencies {
  services: Pick<Services, 'clock' | 'device' | 'screenReader' | 'speech'>;
  store: ReturnType<typeof createStore>;
}

/** The app's only user of the speech engine. */
export function createSpeechQueue({
  services: {clock, device, screenReader, speech},
  store,
}: Dependencies): SpeechQueue {
  const player = createUtterancePlayer({
    engine: {speak, stop: () => speech.stop()},
    clock,
    getRate: () => store.get(settingsAtom).speechRate,
  });

  function speak(text: string, rate: number): Promise<UtteranceOutcome> {
    const availability = store.get(speechAvailabilityAtom) ?? 'available';
    if (availability !== 'available' && screenReader.isEnabled()) {
      screenReader.announce(text);
      return Promise.resolve('finished');
    }
    return speech.speak(spellKoreanNumberLabels(text), rate);
  }

  function enqueueFixedText(kind: UtteranceKind, text: string): void {
    const deadlineMs = clock.now() + FIXED_TEXT_TIMEOUT_MS;
    player.enqueue([
      {kind, compose: () => (clock.now() <= deadlineMs ? text : null)},
    ]);
  }

  function confirm(text: string): void {
    // The user has moved on, so the result of the previous action is out of date.
    player.cancel(({kind}) => kind === 'announcement');
    if (screenReader.isEnabled()) {
      screenReader.announce(text);
    } else {
      enqueueFixedText('confirmation', text);
    }
  }

  function readAloud(texts: string[], onEnd: () => void): Unsubscribe {
    function readFrom(index: number): void {
      if (index >= texts.length) {
        onEnd();
        return;
      }
      player.enqueue([
        {
          kind: 'reading',
          compose: () => texts[index],
          onEnd: outcome =>
            readFrom(outcome === 'refused' ? texts.length : index + 1),
        },
      ]);
    }
    stopReading();
    readFrom(0);
    return stopReading;
  }

  function stopReading(): void {
    player.cancel(({kind}) => kind === 'reading');
  }

  async function checkAvailability(): Promise<void> {
    store.set(speechAvailabilityAtom, await speech.prepare(device.language));
  }

  checkAvailability();

  return {
    ...player,
    confirm,
    announce: text => enqueueFixedText('announcement', text),
    readAloud,
    checkAvailability,
  };
}
