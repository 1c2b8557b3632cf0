import {
  EAST,
  NORTH,
  SOUTH,
  WEST,
  createTestPlan,
} from '../../test/guidance/createTestPlan';
import {startTestWalk} from '../../test/guidance/startTestWalk';

const CORNER = createTestPlan([
  [NORTH, 50],
  [EAST, 100],
]);
const STRAIGHT = createTestPlan([[NORTH, 400]]);

describe('heading', () => {
  test('one vibration confirms the moment of facing along the route', async () => {
    const walk = await startTestWalk(CORNER, {headingDeg: SOUTH});
    expect(walk.getVibrations()).toEqual([]);

    await walk.hold({headingDeg: NORTH});
    await walk.hold({headingDeg: WEST});
    await walk.hold({headingDeg: NORTH});
    expect(walk.getVibrations()).toEqual(['aligned']);
  });

  test('the alignment vibration does not cut off the third pulse of a left turn', async () => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 50],
        [WEST, 100],
      ]),
    );
    await walk.walkTo(47.5);
    await walk.hold({headingDeg: WEST}, 3);
    const [turn, aligned] = walk.log
      .getEvents()
      .filter(({text}) => text === 'turn_left' || text === 'aligned')
      .slice(-2);
    expect(aligned.timeMs - turn.timeMs).toBeGreaterThanOrEqual(1250);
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

describe('field scenarios', () => {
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
});
