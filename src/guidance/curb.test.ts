import {
  EAST,
  type Leg,
  NORTH,
  WEST,
  createCrosswalk,
  createStairs,
  createTestPlan,
  getPosition,
} from '../../test/guidance/createTestPlan';
import {startTestWalk} from '../../test/guidance/startTestWalk';

const CROSSWALK_THEN_TURN = createTestPlan([
  [NORTH, 60],
  [NORTH, 20, createCrosswalk({hasAudibleSignal: true})],
  [EAST, 100],
]);

describe('at the curb', () => {
  test('a turn onto a crosswalk is described, with no imperative and no turn or alignment vibration', async () => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 60],
        [EAST, 100, createCrosswalk()],
      ]),
    );
    await walk.walkTo(45);
    walk.log.clear();
    await walk.walkTo(78);
    expect(walk.getSpeech()).toEqual([
      'Crosswalk in 10 meters, on your right. 20 meters long.',
    ]);
    expect(walk.getVibrations()).toEqual(['hazard']);
  });

  test.each([
    [
      'en',
      'Crosswalk in 10 meters. In 5 meters, the route turns right. 20 meters long.',
    ],
    [
      'ko',
      '횡단보도, 10미터 앞. 5미터 앞에서 길이 오른쪽으로 꺾입니다. 길이 20미터.',
    ],
  ] as const)(
    'the %s 10 m call gives the distance to a turn that it holds',
    async (language, expected) => {
      const walk = await startTestWalk(
        createTestPlan([
          [NORTH, 60],
          [EAST, 6],
          [EAST, 100, createCrosswalk()],
        ]),
        {language},
      );
      await walk.walkTo(57);
      expect(walk.getSpeech().at(-1)).toBe(expected);
    },
  );

  test('a turn that has just been called is not named again in the 10 m call', async () => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 60],
        [EAST, 9],
        [EAST, 100, createCrosswalk()],
      ]),
    );
    await walk.walkTo(59);
    await walk.stand(5);
    expect(walk.getSpeech().slice(-2)).toEqual([
      "Turn right, 3 o'clock.",
      'Crosswalk in 10 meters, after this turn. 20 meters long.',
    ]);
  });

  test('an angled crosswalk is not described as straight ahead', async () => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 60],
        [40, 100, createCrosswalk()],
      ]),
    );
    await walk.walkTo(51);
    expect(walk.getSpeech().at(-1)).toBe(
      "Crosswalk at 12 o'clock, 10 meters. It runs slightly right. 20 meters long.",
    );
  });

  test('a walker who faces away at the 10 m call still hears the side', async () => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 60],
        [WEST, 100, createCrosswalk()],
      ]),
    );
    await walk.walkTo(49);
    await walk.hold({position: getPosition(0, 50), headingDeg: WEST});
    expect(walk.getSpeech().at(-1)).toBe(
      "Crosswalk at 3 o'clock, 10 meters. When you reach it, it is on your left. 20 meters long.",
    );
  });

  test('Resume describes this crosswalk although the next hazard is called too', async () => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 60],
        [NORTH, 28, createCrosswalk()],
        [NORTH, 100, createStairs()],
      ]),
    );
    await walk.walkTo(52);
    walk.controller.pause();
    await walk.walkTo(60);
    walk.log.clear();
    walk.controller.resume();
    await walk.stand(20);
    expect(walk.getSpeech(/^Crosswalk here/)).toHaveLength(1);
  });

  test('the far side turn is previewed, and called only past the far curb', async () => {
    const walk = await startTestWalk(CROSSWALK_THEN_TURN, {
      headingDeg: null,
      settings: {announceEveryM: 5},
    });
    await walk.walkTo(79.2, {speedMps: 0.8});
    expect(walk.getSpeech().at(-1)).toMatch(
      /On the far side, the route turns right\.$/,
    );

    await walk.walkTo(82, {speedMps: 0.8});
    expect(walk.getSpeech().at(-1)).toBe('Turn right.');
  });

  test('a walker who goes straight on at the far curb is told to turn', async () => {
    const walk = await startTestWalk(CROSSWALK_THEN_TURN);
    await walk.walkToward(NORTH, 81);
    expect(walk.getSpeech().at(-1)).toBe("Turn right, 3 o'clock.");
  });

  test('no second hour follows the far side turn while the walker is turning', async () => {
    const walk = await startTestWalk(CROSSWALK_THEN_TURN);
    await walk.walkToward(NORTH, 80);
    await walk.hold({position: getPosition(4, 80), headingDeg: 30}, 3);
    expect(walk.getSpeech().at(-1)).toBe("Turn right, 3 o'clock.");
  });

  test('a walker who stops on the far curb is told to turn', async () => {
    const walk = await startTestWalk(CROSSWALK_THEN_TURN);
    await walk.walkToward(NORTH, 79);
    await walk.hold({position: getPosition(0, 80), speedMps: 0});
    expect(walk.getSpeech().at(-1)).toBe("Turn right, 3 o'clock.");
  });

  test('Repeat gives the direction of the crosswalk', async () => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 60],
        [EAST, 100, createCrosswalk()],
      ]),
    );
    await walk.walkTo(60);
    walk.controller.repeat();
    expect(walk.getSpeech().at(-1)).toMatch(
      /^Crosswalk here, at 3 o'clock\. Signal unknown\. 20 meters long\./,
    );
  });

  test('"heading unavailable" is not said', async () => {
    const walk = await startTestWalk(CROSSWALK_THEN_TURN, {headingDeg: null});
    await walk.walkTo(60);
    walk.log.clear();
    await walk.stand(10);
    walk.controller.repeat();
    await walk.stand(20);
    expect(walk.getSpeech()).toEqual([
      expect.stringMatching(/^Crosswalk here\./),
    ]);
  });
});

describe('field scenarios', () => {
  const SHORT_CROSSWALK: Leg = [NORTH, 10, createCrosswalk({lengthM: 10})];

  test.each<[string, Leg[], number]>([
    ['at a curb', [[NORTH, 60], SHORT_CROSSWALK, [EAST, 100]], 60],
    [
      'on an island',
      [[NORTH, 60], SHORT_CROSSWALK, SHORT_CROSSWALK, [EAST, 100]],
      70,
    ],
  ])(
    "a 120 s wait %s, drifting 15 m: the far side's turn is not called and no hazard is repeated",
    async (_, legs, curbM) => {
      const walk = await startTestWalk(createTestPlan(legs));
      await walk.walkTo(curbM);
      await walk.stand(1);
      walk.log.clear();
      for (let second = 1; second <= 120; second++) {
        await walk.hold({
          position: getPosition(0, curbM + (15 * second) / 120),
        });
      }
      await walk.walkTo(curbM + 6, {error: {bearingDeg: NORTH, distanceM: 15}});
      expect(walk.log.getEvents()).toEqual([]);
    },
  );

  test('three slightly kinked crossings in a straight street: three crosswalk calls, no turns', async () => {
    const block: Leg[] = [
      [25, 8, createCrosswalk({lengthM: 8})],
      [NORTH, 60],
    ];
    const walk = await startTestWalk(
      createTestPlan([[NORTH, 60], ...block, ...block, ...block]),
    );
    await walk.walkTo(240);
    expect(walk.getSpeech(/meters long/)).toHaveLength(3);
    expect(walk.getSpeech(/turn|bear/i)).toEqual([]);
  });

  test('a slight turn 60 m past a crosswalk is called, although it restores the direction before it', async () => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 60],
        [40, 68, createCrosswalk({lengthM: 8})],
        [NORTH, 60],
      ]),
    );
    await walk.walkTo(140);
    expect(walk.getSpeech(/^Bear left/)).toHaveLength(1);
  });
});
