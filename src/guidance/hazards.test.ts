import type {Step} from '@gilnoon/domain';

import {
  EAST,
  NORTH,
  createCrosswalk,
  createStairs,
  createTestPlan,
  getPosition,
} from '../../test/guidance/createTestPlan';
import {startTestWalk} from '../../test/guidance/startTestWalk';

const HAZARD_WORDS =
  /^(Crosswalk|Road with|Stairs|Escalator|Elevator|Ramp|Side street)/;
const CROSSWALK_THEN_TURN = createTestPlan([
  [NORTH, 60],
  [NORTH, 20, createCrosswalk({hasAudibleSignal: true})],
  [EAST, 100],
]);

describe('hazard calls', () => {
  test.each<[string, Partial<Step>, string[]]>([
    [
      'a crosswalk with an audible signal',
      createCrosswalk({hasAudibleSignal: true}),
      [
        "Crosswalk at 12 o'clock, 30 meters. Audible signal.",
        "Crosswalk at 12 o'clock, 10 meters. 20 meters long.",
      ],
    ],
    [
      'a crosswalk whose signal is unknown',
      createCrosswalk({endsOnIsland: true}),
      [
        "Crosswalk at 12 o'clock, 30 meters. Signal unknown.",
        "Crosswalk at 12 o'clock, 10 meters. 20 meters to an island.",
      ],
    ],
    [
      'an unmarked crossing',
      createCrosswalk({kind: 'unmarked'}),
      [
        "Road with no crosswalk at 12 o'clock, 30 meters. Watch for cars.",
        "Road with no crosswalk at 12 o'clock, 10 meters. 20 meters long. Watch for cars.",
      ],
    ],
    [
      'stairs going down',
      createStairs({direction: 'down', stepCount: 12, hasHandrail: true}),
      [
        "Stairs going down at 12 o'clock, 30 meters. Handrail.",
        "Stairs going down at 12 o'clock, 10 meters. 12 steps.",
      ],
    ],
    [
      'stairs of unknown direction',
      createStairs(),
      [
        "Stairs, may go down at 12 o'clock, 30 meters.",
        "Stairs, may go down at 12 o'clock, 10 meters.",
      ],
    ],
    [
      'an elevator',
      {hazard: 'elevator'},
      [
        "Elevator at 12 o'clock, 30 meters.",
        "Elevator at 12 o'clock, 10 meters.",
      ],
    ],
    [
      'a side street',
      createCrosswalk({kind: 'side_street', lengthM: 6}),
      ['Side street in 10 meters. Watch for cars.'],
    ],
  ])('describes %s', async (_, step, expected) => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 60],
        [NORTH, 100, step],
      ]),
    );
    await walk.walkTo(100);
    expect(walk.getSpeech(HAZARD_WORDS)).toEqual(expected);
  });

  test('a hazard that is already within 10 m at Start is called once, first and in full', async () => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 8],
        [NORTH, 100, createCrosswalk()],
      ]),
    );
    await walk.walkTo(20);
    expect(walk.getSpeech()).toEqual([
      "Crosswalk at 12 o'clock, 10 meters. Signal unknown. 20 meters long.",
      'Guidance started. Follow Maple Road with traffic on your left.',
    ]);
  });

  test('a hazard around a corner gets no hour', async () => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 60],
        [EAST, 15],
        [EAST, 100, createCrosswalk()],
      ]),
    );
    await walk.walkTo(50);
    expect(walk.getSpeech(HAZARD_WORDS)).toEqual([
      'Crosswalk in 30 meters, after the route turns right. Signal unknown.',
    ]);
  });

  test('a 30 m call just before a turn is brief, and the signal moves to the 10 m call', async () => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 60],
        [EAST, 26],
        [EAST, 100, createCrosswalk()],
      ]),
    );
    await walk.walkTo(80);
    expect(walk.getSpeech(/^(Crosswalk|Turn)/)).toEqual([
      'Crosswalk in 30 meters.',
      "Turn right, 3 o'clock.",
      "Crosswalk at 12 o'clock, 10 meters. Signal unknown. 20 meters long.",
    ]);
  });

  test("a turn's vibration does not replace that of a hazard on the same fix", async () => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 59.9],
        [EAST, 27.5],
        [EAST, 100, createCrosswalk()],
      ]),
    );
    await walk.walkToward(NORTH, 59);
    const [hazard, turn] = walk.log
      .getEvents()
      .filter(({text}) => text === 'hazard' || text === 'turn_right');
    expect([hazard.text, turn.timeMs - hazard.timeMs]).toEqual([
      'hazard',
      1000,
    ]);
  });

  test('hazards close together share a sentence', async () => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 60],
        [NORTH, 8, createCrosswalk({lengthM: 6})],
        [NORTH, 100, createStairs()],
      ]),
    );
    await walk.walkTo(52);
    expect(walk.getSpeech().at(-1)).toBe(
      "Crosswalk at 12 o'clock, 10 meters. 5 meters long. Then stairs.",
    );
  });

  test('the signal of the next crosswalk cannot be taken for that of the present one', async () => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 60],
        [NORTH, 31, createCrosswalk()],
        [NORTH, 100, createCrosswalk({hasAudibleSignal: true})],
      ]),
    );
    await walk.walkTo(65);
    expect(walk.getSpeech(/Audible/)).toEqual([
      'Crosswalk further on, in 30 meters. Audible signal.',
    ]);
  });

  test('backward GPS drift does not delay the 10 m call past the curb', async () => {
    const walk = await startTestWalk(CROSSWALK_THEN_TURN);
    await walk.walkTo(30);
    for (let offsetM = 31; offsetM < 60; offsetM++) {
      await walk.hold({
        position: getPosition(0, 30 + (offsetM - 30) * 0.4),
        speedMps: 1,
      });
    }
    expect(walk.getSpeech(/meters long/)).toHaveLength(1);
  });

  test('speaks Korean without a command to cross', async () => {
    const walk = await startTestWalk(CROSSWALK_THEN_TURN, {language: 'ko'});
    await walk.walkTo(75);
    expect(walk.getSpeech(/^횡단보도/)).toEqual([
      '횡단보도, 12시 방향 30미터. 음향신호기 있음.',
      '횡단보도, 12시 방향 10미터. 길이 20미터. 건너편에서는 오른쪽입니다.',
    ]);
  });
});
