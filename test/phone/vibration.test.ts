import {PLATFORMS, installPhone, loadAdapter} from './installPhone';

const PULSE_COUNTS = [
  ['aligned', 1],
  ['turn_right', 2],
  ['turn_left', 3],
  ['hazard', 5],
];

let phone;
let service;

async function createService(os) {
  phone = await installPhone(os);
  service = loadAdapter('createVibrationService')();
}

/** Returns the pulses that start from now on, with `startMs` relative to now. */
async function playPattern(pattern) {
  const startMs = Date.now();
  service.vibrate(pattern);
  await jest.runAllTimersAsync();
  return phone.vibration.pulses
    .splice(0)
    .map(pulse => ({...pulse, startMs: pulse.startMs - startMs}))
    .filter(pulse => pulse.startMs >= 0);
}

describe.each(PLATFORMS)('on %s', os => {
  describe.each(['active', 'background'])('while %s', appState => {
    beforeEach(async () => {
      await createService(os);
      phone.system.setAppState(appState);
    });

    test.each(PULSE_COUNTS)('%s has %d pulses', async (pattern, pulseCount) => {
      expect(await playPattern(pattern)).toHaveLength(pulseCount);
    });

    test('off_route lasts 1.6 s without a gap', async () => {
      const pulses = await playPattern('off_route');
      const {startMs, durationMs} = pulses.at(-1);
      expect(startMs + durationMs).toBe(1600);
      expect(pulses.length * durationMs).toBe(1600);
    });

    test('arrival differs from the turns', async () => {
      const arrival = await playPattern('arrival');
      expect(arrival).not.toEqual(await playPattern('turn_left'));
      expect(arrival).not.toEqual(await playPattern('turn_right'));
    });

    test.each(['off_route', 'hazard'])(
      'a pattern replaces the rest of %s',
      async pattern => {
        service.vibrate(pattern);
        await jest.advanceTimersByTimeAsync(50);
        expect(await playPattern('turn_left')).toHaveLength(3);
      },
    );
  });
});

describe.each([
  ['ios', {hasCoreHaptics: false}],
  ['android', {isBatterySaverOn: true}],
  ['android', {isRingerSilent: true}],
  ['android', {isTouchFeedbackOn: false}],
])('on %s with %j', (os, conditions) => {
  test.each(PULSE_COUNTS)('%s has %d pulses', async (pattern, pulseCount) => {
    await createService(os);
    Object.assign(phone.vibration, conditions);
    expect(await playPattern(pattern)).toHaveLength(pulseCount);
  });
});
