import {
  EAST,
  NORTH,
  SOUTH,
  WEST,
  createCrosswalk,
  createTestPlan,
  getPosition,
} from '../../test/guidance/createTestPlan';
import {
  advanceSeconds,
  launchGuidance,
  startTestWalk,
} from '../../test/guidance/startTestWalk';

const CORNER = createTestPlan([
  [NORTH, 50],
  [EAST, 100],
]);
const STRAIGHT = createTestPlan([[NORTH, 400]]);

describe('instructions', () => {
  test('the first instruction names the road and the side of traffic', async () => {
    const walk = await startTestWalk(CORNER);
    expect(walk.getSpeech()).toEqual([
      "Guidance started. Follow Maple Road with traffic on your left. 12 o'clock, 50 meters, then turn right.",
    ]);
  });

  test('the hour points along the present leg until 3 m before the corner', async () => {
    const walk = await startTestWalk(CORNER);
    await walk.walkTo(46);
    expect(walk.getSpeech(/3 o'clock/)).toEqual([]);

    await walk.walkTo(47.5);
    expect(walk.getSpeech().at(-1)).toBe("Turn right, 3 o'clock.");
    expect(walk.getVibrations().at(-1)).toBe('turn_right');
  });

  test('a walker who has already turned is not told to turn', async () => {
    const walk = await startTestWalk(CORNER);
    await walk.walkTo(45);
    await walk.hold({position: getPosition(2, 50), headingDeg: EAST}, 8);
    expect(walk.getSpeech(/Turn right/)).toEqual([]);
    expect(walk.getVibrations()).not.toContain('turn_right');
    expect(walk.getSpeech(/100 meters, then the destination/)).toHaveLength(1);
  });

  test('Repeat adds the current street', async () => {
    const walk = await startTestWalk(CORNER);
    walk.backgroundSession.pressRepeat();
    expect(walk.getSpeech().at(-1)).toBe(
      "12 o'clock, 50 meters, then turn right. Follow Maple Road with traffic on your left.",
    );
  });

  test('a short unmapped link at the start makes no turn', async () => {
    const plan = createTestPlan([
      [EAST, 7, {pathKind: 'approach', streetName: null, roadSide: null}],
      [NORTH, 100],
    ]);
    const walk = await startTestWalk(plan);
    expect(walk.getSpeech()).toEqual([
      expect.stringMatching(
        /Follow Maple Road.* 12 o'clock, 110 meters, then the destination/,
      ),
    ]);
  });

  test('a start at a corner gives the new leg and no turn', async () => {
    const walk = await startTestWalk(CORNER, {
      position: getPosition(0, 49),
      headingDeg: null,
    });
    expect(walk.getSpeech(/turn (left|right)/i)).toEqual([]);
    expect(walk.getSpeech()[0]).toMatch(
      /Continue 100 meters, then the destination\.$/,
    );
  });

  test('an interrupted introduction is not read again, except for its road', async () => {
    const walk = await startTestWalk(CORNER);
    walk.controller.start(
      createTestPlan([
        [NORTH, 32],
        [NORTH, 100, createCrosswalk()],
      ]),
    );
    walk.log.clear();
    await walk.walkTo(15);
    expect(walk.getSpeech()).toEqual([
      expect.stringMatching(/^Crosswalk/),
      'Follow Maple Road with traffic on your left.',
    ]);
  });

  test('walking the wrong way is said even without a heading', async () => {
    const walk = await startTestWalk(STRAIGHT, {headingDeg: null});
    await walk.walkTo(62, {speedMps: 0.8});
    await walk.walkTo(40, {speedMps: 0.8});
    expect(walk.getSpeech().at(-1)).toMatch(/The route is behind you/);
  });

  test('a turn is called again after walking back from it', async () => {
    const walk = await startTestWalk(CORNER);
    await walk.walkTo(55);
    await walk.walkTo(25);
    await walk.walkTo(49);
    expect(walk.getSpeech(/^Turn right/)).toHaveLength(2);
  });

  test('nothing vibrates with vibration off', async () => {
    const walk = await startTestWalk(CORNER, {settings: {vibration: false}});
    await walk.walkTo(150);
    expect(walk.getVibrations()).toEqual([]);
  });

  test('a route that doubles back 10 m from itself neither skips steps nor arrives early', async () => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 100],
        [EAST, 10],
        [SOUTH, 80],
      ]),
    );
    await walk.walkTo(160, {error: {bearingDeg: EAST, distanceM: 4}});
    expect(walk.getView()?.state).toBe('active');
    expect(
      walk.getVibrations().filter(pattern => pattern === 'turn_right'),
    ).toHaveLength(2);
  });
});

describe('field scenarios', () => {
  test('Start with a screen reader on: the first instruction is spoken once, whole', async () => {
    const walk = await launchGuidance({isScreenReaderOn: true});
    const stop = jest.spyOn(walk.services.speech, 'stop');
    walk.controller.start(CORNER);
    await advanceSeconds(15);
    expect(stop).not.toHaveBeenCalled();
    expect(walk.getSpeech()).toEqual([
      expect.stringMatching(/^Guidance started.*then turn right\.$/),
    ]);
    expect(walk.log.getTexts('screen_reader')).toEqual([]);
  });

  test('5 m interval at speech rate 0.5: no progress message cuts or delays a turn or hazard', async () => {
    const plan = createTestPlan([
      [NORTH, 80],
      [EAST, 80],
      [EAST, 80, createCrosswalk()],
    ]);
    const walk = await startTestWalk(plan, {
      settings: {announceEveryM: 5, speechRate: 0.5},
    });
    await walk.walkTo(170);
    const events = walk.log.getEvents();
    const getTimes = (pattern: RegExp) =>
      events.filter(({text}) => pattern.test(text)).map(({timeMs}) => timeMs);
    const triggerTimes = getTimes(/^(turn_right|hazard)$/);
    expect(triggerTimes).toHaveLength(3);
    expect(getTimes(/^Turn right|Signal unknown|meters long/)).toEqual(
      triggerTimes,
    );
  });

  test('400 m straight: progress at the set interval', async () => {
    const walk = await startTestWalk(STRAIGHT, {
      settings: {announceEveryM: 30},
    });
    walk.log.clear();
    await walk.walkTo(380, {speedMps: 1});
    const distances = walk
      .getSpeech()
      .map(text => Number(/(\d+) meters/.exec(text)?.[1]));
    expect(distances).toEqual([
      370, 340, 310, 280, 250, 220, 190, 160, 130, 100, 70, 40,
    ]);
  });

  test.each([NORTH, 45, EAST, 135, SOUTH, 225, WEST, 315])(
    'constant 12 m offset toward %i°, turns 10 m apart: no step is skipped',
    async bearingDeg => {
      const plan = createTestPlan([
        [NORTH, 60],
        [EAST, 10],
        [NORTH, 10],
        [EAST, 10],
        [NORTH, 80],
      ]);
      // Without a heading, every turn is named even if the walker has already taken it.
      const walk = await startTestWalk(plan, {headingDeg: null});
      await walk.walkTo(110, {
        speedMps: 0.9,
        error: {bearingDeg, distanceM: 12},
      });
      expect(walk.getSpeech(/^Turn/).map(text => text.split('.')[0])).toEqual([
        'Turn right',
        'Turn left',
        'Turn right',
        'Turn left',
      ]);
      expect(
        walk.getVibrations().filter(pattern => pattern.startsWith('turn')),
      ).toEqual(['turn_right', 'turn_left', 'turn_right', 'turn_left']);
    },
  );
});
