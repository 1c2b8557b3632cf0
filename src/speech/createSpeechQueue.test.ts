import {createStore} from 'jotai/vanilla';

import {settingsAtom} from '@/atoms/settings';
import {speechAvailabilityAtom} from '@/atoms/speech';
import {DEFAULT_SETTINGS} from '@gilnoon/domain';

import {
  type FakePhoneOptions,
  createFakePhone,
} from '../../test/fakes/createFakePhone';
import type {Utterance, UtteranceKind} from './SpeechQueue';
import {createSpeechQueue} from './createSpeechQueue';

jest.useFakeTimers();

async function createQueue(options?: FakePhoneOptions) {
  const {services, log} = createFakePhone(options);
  const store = createStore();
  const queue = createSpeechQueue({services, store});
  await jest.advanceTimersByTimeAsync(0);
  return {
    queue,
    store,
    log,
    engine: services.speech,
    async playAll() {
      await jest.runAllTimersAsync();
      return log.getTexts('speech');
    },
  };
}

function createUtterance(kind: UtteranceKind, text: string = kind): Utterance {
  return {kind, compose: () => text};
}

test('alerts play in the order hazard, turn, off route, location uncertain, arrival', async () => {
  const {queue, playAll} = await createQueue();
  const kinds = [
    'hazard',
    'turn',
    'off_route',
    'location_uncertain',
    'arrival',
    'instruction',
  ] as const;
  queue.enqueue([...kinds].reverse().map(kind => createUtterance(kind)));
  expect(await playAll()).toEqual(kinds);
});

test('an alert interrupts an instruction, which is spoken again afterwards', async () => {
  const {queue, playAll} = await createQueue();
  queue.enqueue([createUtterance('instruction')]);
  queue.enqueue([createUtterance('hazard')]);
  expect(await playAll()).toEqual(['instruction', 'hazard', 'instruction']);
});

test('an alert does not interrupt another alert', async () => {
  const {queue, engine, playAll} = await createQueue();
  const stop = jest.spyOn(engine, 'stop');
  queue.enqueue([createUtterance('turn')]);
  queue.enqueue([createUtterance('hazard')]);
  expect(await playAll()).toEqual(['turn', 'hazard']);
  expect(stop).not.toHaveBeenCalled();
});

test('interrupted progress is not spoken again', async () => {
  const {queue, playAll} = await createQueue();
  queue.enqueue([createUtterance('progress')]);
  queue.enqueue([createUtterance('hazard')]);
  expect(await playAll()).toEqual(['progress', 'hazard']);
});

test('progress is dropped while anything else is speaking or due', async () => {
  const {queue, playAll} = await createQueue();
  queue.enqueue([createUtterance('progress'), createUtterance('side_street')]);
  queue.enqueue([createUtterance('progress')]);
  expect(await playAll()).toEqual(['side_street']);
});

test('a newer confirmation replaces an unspoken older one', async () => {
  const {queue, playAll} = await createQueue();
  ['first', 'second', 'third'].forEach(queue.confirm);
  expect(await playAll()).toEqual(['first', 'third']);
});

test('a confirmation cuts off the result of the previous action', async () => {
  const {queue, log} = await createQueue();
  queue.announce('a long result');
  queue.confirm('Toilet');
  expect(log.getTexts('speech')).toEqual(['a long result', 'Toilet']);
});

test('a message is composed when it starts to play', async () => {
  const {queue, playAll} = await createQueue();
  let distanceM = 30;
  queue.enqueue([
    createUtterance('turn'),
    {kind: 'instruction', compose: () => `${distanceM} meters`},
  ]);
  distanceM = 25;
  expect(await playAll()).toEqual(['turn', '25 meters']);
});

test('the watchdog frees the queue if the engine never reports the end', async () => {
  const {queue, engine, playAll} = await createQueue();
  jest.spyOn(engine, 'speak').mockReturnValueOnce(new Promise(() => {}));
  queue.enqueue([createUtterance('hazard'), createUtterance('turn')]);
  expect(await playAll()).toEqual(['turn']);
});

test('an alert that another app cuts off is tried once more', async () => {
  const {queue, engine, playAll} = await createQueue();
  const speak = jest.spyOn(engine, 'speak').mockResolvedValue('stopped');
  queue.enqueue([createUtterance('hazard')]);
  await playAll();
  expect(speak).toHaveBeenCalledTimes(2);
});

test('speaks at the chosen rate', async () => {
  const {queue, engine, store} = await createQueue();
  const speak = jest.spyOn(engine, 'speak');
  store.set(settingsAtom, {...DEFAULT_SETTINGS, speechRate: 1.7});
  queue.announce('result');
  expect(speak).toHaveBeenCalledWith('result', 1.7);
});

test('with a screen reader on, a confirmation goes only through the screen reader', async () => {
  const {queue, log, playAll} = await createQueue({isScreenReaderOn: true});
  queue.confirm('Saved');
  expect(await playAll()).toEqual([]);
  expect(log.getTexts('screen_reader')).toEqual(['Saved']);
});

test('without a voice, that is published and the screen reader speaks instead', async () => {
  const {queue, store, log} = await createQueue({
    isScreenReaderOn: true,
    speechAvailability: 'no_voice',
  });
  queue.enqueue([createUtterance('hazard')]);
  expect(store.get(speechAvailabilityAtom)).toBe('no_voice');
  expect(log.getTexts('screen_reader')).toEqual(['hazard']);
});

test('readAloud speaks every text and then reports the end', async () => {
  const {queue, playAll} = await createQueue();
  const onEnd = jest.fn();
  queue.readAloud(['one', 'two'], onEnd);
  expect(await playAll()).toEqual(['one', 'two']);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('a stopped reading does not continue', async () => {
  const {queue, playAll} = await createQueue();
  queue.readAloud(['one', 'two'], () => {})();
  expect(await playAll()).toEqual(['one']);
});

test.each([
  ['10번 출구', '십 번 출구'],
  ['양화로12번길', '양화로십이 번길'],
  ['2번째 골목', '2번째 골목'],
  ['30미터', '30미터'],
])('%s is sent to the engine as %s', async (text, expected) => {
  const {queue, playAll} = await createQueue({language: 'ko'});
  queue.announce(text);
  expect(await playAll()).toEqual([expected]);
});
