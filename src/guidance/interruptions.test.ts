import {
  EAST,
  NORTH,
  createCrosswalk,
  createTestPlan,
} from '../../test/guidance/createTestPlan';
import {advanceSeconds, startTestWalk} from '../../test/guidance/startTestWalk';

const CORNER = createTestPlan([
  [NORTH, 50],
  [EAST, 100],
]);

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
    const walk = await startTestWalk(CROSSING);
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

  test('a pause before the first usable fix also brings the reminder', async () => {
    const walk = await startTestWalk(CORNER, {accuracyM: 50});
    walk.controller.pause();
    await walk.hold({accuracyM: 5});
    await walk.walkTo(25);
    expect(walk.getSpeech(/^Guidance is paused/)).toHaveLength(1);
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
