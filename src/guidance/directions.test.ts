import {
  EAST,
  NORTH,
  SOUTH,
  WEST,
  createCrosswalk,
  createTestPlan,
  getPosition,
} from '../../test/guidance/createTestPlan';
import {advanceSeconds, startTestWalk} from '../../test/guidance/startTestWalk';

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

describe('heading', () => {
  test('one vibration confirms the moment of facing along the route', async () => {
    const walk = await startTestWalk(CORNER, {headingDeg: SOUTH});
    expect(walk.getVibrations()).toEqual([]);

    await walk.hold({headingDeg: NORTH});
    await walk.hold({headingDeg: WEST});
    await walk.hold({headingDeg: NORTH});
    expect(walk.getVibrations()).toEqual(['aligned']);
  });

  test('a slow walker without a compass hears "heading unavailable" once, and still the turn', async () => {
    const walk = await startTestWalk(CORNER, {headingDeg: null});
    await walk.walkTo(100, {speedMps: 0.8});
    expect(walk.getSpeech(/Heading/)).toEqual([
      'Heading unavailable, turn slowly.',
    ]);
    expect(walk.getSpeech(/^Turn/)).toEqual(['Turn right.']);
  });

  test('in the background, the notice suggests raising the phone', async () => {
    const walk = await startTestWalk(STRAIGHT);
    await walk.hold({isForeground: false});
    await walk.walkTo(30, {speedMps: 0.8});
    expect(walk.getSpeech(/Heading/)).toEqual([
      'Heading unavailable, turn slowly, or raise the phone.',
    ]);
  });

  test('a regained heading is followed by the instruction with its hour', async () => {
    const walk = await startTestWalk(CORNER, {headingDeg: null});
    await walk.hold({headingDeg: EAST}, 3);
    expect(walk.getSpeech().at(-1)).toBe(
      "9 o'clock, 50 meters, then turn right.",
    );
  });
});

describe('location uncertain', () => {
  const CROSSING = createTestPlan([
    [NORTH, 100],
    [NORTH, 100, createCrosswalk()],
  ]);

  test('accuracy above 30 m holds instructions', async () => {
    const walk = await startTestWalk(CROSSING);
    walk.log.clear();
    await walk.hold({accuracyM: 31});
    await walk.walkTo(85);
    expect(walk.getSpeech()).toEqual([
      expect.stringMatching(/^Location uncertain/),
    ]);
  });

  test('accuracy of exactly 30 m is usable', async () => {
    const walk = await startTestWalk(CROSSING, {accuracyM: 30});
    expect(walk.getView()?.instruction.kind).toBe('walk');
  });

  test('10 s without a fix counts as uncertain', async () => {
    const walk = await startTestWalk(CROSSING);
    await walk.hold({position: null}, 9);
    expect(walk.getSpeech(/uncertain/)).toEqual([]);

    await advanceSeconds(1);
    expect(walk.getSpeech(/uncertain/)).toHaveLength(1);
  });

  test('recovery is followed at once by a hazard that is already within 30 m', async () => {
    const walk = await startTestWalk(CROSSING, {});
    await walk.hold({accuracyM: 50});
    await walk.walkTo(80);
    walk.log.clear();
    await walk.hold({accuracyM: 5, speedMps: 0}, 8);
    expect(walk.getSpeech()).toEqual([
      'Location found.',
      "Crosswalk at 12 o'clock, 20 meters. Signal unknown.",
    ]);
  });
});

describe('pause', () => {
  test('walking 20 m while paused brings one reminder and no instruction', async () => {
    const walk = await startTestWalk(CORNER);
    walk.log.clear();
    walk.controller.pause();
    await walk.walkTo(90);
    expect(walk.getSpeech()).toEqual([
      'Guidance paused.',
      'Guidance is paused. Crosswalks and stairs are not announced.',
    ]);
    expect(walk.getVibrations()).toEqual([]);
  });

  test('resuming speaks the instruction for the present position', async () => {
    const walk = await startTestWalk(CORNER);
    walk.controller.pause();
    await walk.walkTo(90);
    walk.log.clear();
    walk.controller.resume();
    await walk.stand(8);
    expect(walk.getSpeech()).toEqual([
      'Guidance resumed.',
      "12 o'clock, 60 meters, then the destination.",
    ]);
  });
});

describe('field scenarios', () => {
  test('Start with a screen reader on: the first instruction is spoken once, whole', async () => {
    const walk = await startTestWalk(CORNER, {isScreenReaderOn: true});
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

  test.each([1, 2, 4])(
    'compass sways ±25° around north every %i s: the hour holds steady',
    async periodS => {
      const walk = await startTestWalk(STRAIGHT);
      const instructions = [];
      for (let timeS = 0; timeS < 12; timeS += 0.1) {
        await walk.hold(
          {headingDeg: 25 * Math.sin((2 * Math.PI * timeS) / periodS)},
          0.1,
        );
        instructions.push(walk.getView()?.instruction);
      }
      expect(instructions).toEqual(
        instructions.map(() => expect.objectContaining({hour: 12})),
      );
    },
  );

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
      const walk = await startTestWalk(plan);
      await walk.walkTo(130, {error: {bearingDeg, distanceM: 12}});
      expect(
        walk.getVibrations().filter(pattern => pattern.startsWith('turn')),
      ).toEqual(['turn_right', 'turn_left', 'turn_right', 'turn_left']);
    },
  );
});
