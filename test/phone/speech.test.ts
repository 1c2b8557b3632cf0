import {UTTERANCE_MS} from './doubles/speech';
import {
  PLATFORMS,
  installPhone,
  loadAdapter,
  settlePromise,
} from './installPhone';

let speech;
let engine;

async function createEngine(os) {
  ({speech} = await installPhone(os));
  engine = loadAdapter('createSpeechEngine')();
}

async function prepareEngine(os) {
  await createEngine(os);
  await settlePromise(engine.prepare('ko'));
}

describe.each(PLATFORMS)('on %s', os => {
  test('speaks in the prepared language, over other audio', async () => {
    await prepareEngine(os);
    expect(await settlePromise(engine.speak('계단', 1))).toBe('finished');
    expect(speech.started).toMatchObject([
      {text: '계단', language: 'ko-KR', isDucking: true},
    ]);
  });

  test('stays pending while the utterance plays', async () => {
    await prepareEngine(os);
    const onOutcome = jest.fn();
    engine.speak('Stairs', 1).then(onOutcome);
    await jest.advanceTimersByTimeAsync(UTTERANCE_MS - 1);
    expect(onOutcome).not.toHaveBeenCalled();
  });

  test('holds an utterance until the engine is prepared', async () => {
    await createEngine(os);
    engine.prepare('ko');
    await settlePromise(engine.speak('계단', 1));
    expect(speech.started).toMatchObject([{language: 'ko-KR'}]);
  });

  test('reports a missing voice', async () => {
    await createEngine(os);
    speech.languages = ['en-US'];
    expect(await settlePromise(engine.prepare('ko'))).toBe('no_voice');
  });

  test('finds a voice that was installed after the first check', async () => {
    await createEngine(os);
    speech.languages = [];
    await settlePromise(engine.prepare('ko'));
    speech.languages = ['ko-KR'];
    expect(await settlePromise(engine.prepare('ko'))).toBe('available');
  });

  test.each([0, 100])('stops an utterance after %d ms', async delayMs => {
    await prepareEngine(os);
    const outcome = engine.speak('Stairs', 1);
    if (delayMs > 0) {
      await jest.advanceTimersByTimeAsync(delayMs);
    }
    engine.stop();
    expect(await settlePromise(outcome)).toBe('stopped');
    expect(speech.finishedTexts).toEqual([]);
  });

  test("ignores a stopped utterance's late event when the text repeats", async () => {
    await prepareEngine(os);
    engine.speak('Stairs', 1);
    await jest.advanceTimersByTimeAsync(100);
    engine.stop();
    expect(await settlePromise(engine.speak('Stairs', 1))).toBe('finished');
  });

  test('reports an utterance that the system cancels', async () => {
    await prepareEngine(os);
    const outcome = engine.speak('Stairs', 1);
    setTimeout(() => speech.abort('tts-cancel'), 100);
    expect(await settlePromise(outcome)).toBe('stopped');
  });
});

test.each([
  ['android', 0.5, 0.5],
  ['android', 2, 2],
  ['ios', 0.5, 0.35],
  ['ios', 1, 0.5],
  ['ios', 2, 0.62],
])('on %s, rate %d is the native rate %d', async (os, rate, expectedRate) => {
  await prepareEngine(os);
  await settlePromise(engine.speak('Stairs', rate));
  expect(speech.started[0].rate).toBeCloseTo(expectedRate);
});

test('on ios, speaks with the silent switch on', async () => {
  await prepareEngine('ios');
  expect(speech.settings.silentSwitch).toBe('ignore');
});

describe('on android', () => {
  test('reports a missing engine', async () => {
    await createEngine('android');
    speech.hasEngine = false;
    expect(await settlePromise(engine.prepare('ko'))).toBe('no_engine');
  });

  test('selects the best installed voice that needs no network', async () => {
    await createEngine('android');
    const language = 'ko-KR';
    speech.voices = [
      {id: 'english', language: 'en-US', quality: 500},
      {id: 'network', language, quality: 500, networkConnectionRequired: true},
      {id: 'absent', language, quality: 500, notInstalled: true},
      {id: 'basic', language, quality: 200},
      {id: 'best', language, quality: 400},
    ];
    await settlePromise(engine.prepare('ko'));
    expect(speech.settings.voiceId).toBe('best');
  });

  test('reports refused audio focus', async () => {
    await prepareEngine('android');
    speech.isInCall = true;
    expect(await settlePromise(engine.speak('Stairs', 1))).toBe('refused');
  });

  test('reports a synthesis error', async () => {
    await prepareEngine('android');
    const outcome = engine.speak('Stairs', 1);
    setTimeout(() => speech.abort('tts-error'), 100);
    expect(await settlePromise(outcome)).toBe('refused');
  });
});
