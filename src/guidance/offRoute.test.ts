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

/** Traffic is on the left, to the west. */
const STRAIGHT = createTestPlan([[NORTH, 300]]);
const CORNER = createTestPlan([
  [NORTH, 50],
  [EAST, 100],
]);
const BESIDE_ROUTE = getPosition(30, 0);
const DRIFT = {bearingDeg: EAST, distanceM: 28};

async function startOffRoute() {
  const walk = await startTestWalk(STRAIGHT);
  walk.log.clear();
  await walk.hold({position: BESIDE_ROUTE}, 2);
  return walk;
}

/** Walks along the route while the fix drifts to 23 m beside it. */
async function startSlowDrift() {
  const walk = await startTestWalk(STRAIGHT);
  for (let errorM = 1; errorM <= 23; errorM++) {
    await walk.walkTo(errorM * 2, {
      error: {bearingDeg: EAST, distanceM: errorM},
    });
  }
  return walk;
}

describe('off-route detection', () => {
  test('needs two consecutive fixes beyond the threshold', async () => {
    const walk = await startTestWalk(STRAIGHT);
    await walk.hold({position: BESIDE_ROUTE});
    await walk.hold({position: getPosition(19, 0)});
    await walk.hold({position: BESIDE_ROUTE});
    expect(walk.getView()?.state).toBe('active');
  });

  test.each([
    [25, 'offRoute'],
    [26, 'active'],
  ])(
    'with accuracy %i m, the state becomes %s',
    async (accuracyM, expected) => {
      const walk = await startTestWalk(STRAIGHT);
      await walk.hold({position: BESIDE_ROUTE, accuracyM}, 5);
      expect(walk.getView()?.state).toBe(expected);
    },
  );

  test('uses the threshold from the settings', async () => {
    const walk = await startTestWalk(STRAIGHT, {settings: {offRouteM: 35}});
    await walk.hold({position: BESIDE_ROUTE}, 5);
    expect(walk.getView()?.state).toBe('active');
  });

  test('does not point across ground that was not walked', async () => {
    const walk = await startOffRoute();
    expect(walk.getSpeech()).toEqual(['Off route. Finding a new route.']);
  });

  test('slow GPS drift does not turn the walker around', async () => {
    const walk = await startSlowDrift();
    expect(walk.getSpeech(/^Off route/)).toEqual([
      'Off route. Finding a new route.',
    ]);
  });

  test('after slow drift, a failed reroute offers the walked track', async () => {
    const walk = await startSlowDrift();
    await walk.stand(10);
    expect(walk.getSpeech().at(-1)).toMatch(
      /^Route unavailable offline.* Go back the way you came/,
    );
  });

  test('posts no notification in the foreground', async () => {
    const walk = await startOffRoute();
    expect(walk.log.getTexts('notification')).toEqual([]);
  });

  test('a walker who retraces the track is directed along it all the way to the route', async () => {
    const walk = await startTestWalk(CORNER);
    await walk.walkTo(50);
    await walk.walkToward(NORTH, 23);
    await walk.walkToward(SOUTH, 10);
    expect(walk.getView()).toMatchObject({
      state: 'active',
      instruction: {kind: 'rejoin', hour: 12},
    });

    await walk.walkToward(SOUTH, 11);
    await walk.stand(5);
    expect(walk.getSpeech().slice(-2)).toEqual([
      'Back on the route.',
      expect.stringMatching(/9 o'clock/),
    ]);
  });

  test('a walker who retraces a bent track is told where it bends', async () => {
    const walk = await startTestWalk(STRAIGHT);
    await walk.walkTo(50);
    await walk.walkToward(EAST, 19);
    await walk.walkToward(NORTH, 12);
    await walk.walkToward(EAST, 6);
    await walk.walkToward(WEST, 6);
    await walk.walkToward(SOUTH, 9);
    await walk.stand(5);
    expect(walk.getSpeech().at(-1)).toMatch(/^Keep going back, [23] o'clock/);
  });

  test('Resume beyond the threshold gives the alert and no hour along the route', async () => {
    const walk = await startOffRoute();
    walk.controller.pause();
    await walk.stand(5);
    walk.log.clear();
    walk.controller.resume();
    await walk.stand(8);
    expect(walk.getSpeech()).toEqual([
      'Guidance resumed.',
      'Off route. Finding a new route.',
    ]);
  });

  test.each([50.5, 51.5])(
    'a hazard call at the alert does not replace the long vibration (crosswalk at %d m)',
    async crosswalkM => {
      const walk = await startTestWalk(
        createTestPlan([
          [NORTH, crosswalkM],
          [NORTH, 100, createCrosswalk()],
        ]),
      );
      await walk.walkTo(18, {speedMps: 1});
      walk.log.clear();
      await walk.walkTo(23, {speedMps: 1, error: DRIFT});
      expect(walk.getSpeech(/^Crosswalk/)).toHaveLength(1);
      expect(walk.getVibrations()).toEqual(['off_route']);
    },
  );
});

describe('field scenarios', () => {
  test('a missed turn, 25 m on: guidance points back along the walked track', async () => {
    const walk = await startTestWalk(CORNER);
    await walk.walkTo(50);
    await walk.walkToward(NORTH, 25);
    expect(walk.getSpeech(/^Off route/)).toEqual([
      expect.stringMatching(
        /^Off route\. Go back the way you came, 6 o'clock, 2[05] meters\.$/,
      ),
    ]);
  });

  test.each([
    ['is old', {position: STRAIGHT.entrance}, {position: null}],
    [
      'has 2,800 m accuracy',
      {position: STRAIGHT.entrance, accuracyM: 2800},
      {},
    ],
  ])(
    'first fix %s: no reroute, no arrival, and "location uncertain" once',
    async (_, firstFix, laterFixes) => {
      const app = await launchGuidance(firstFix);
      await app.hold(laterFixes, 60);
      app.controller.start(STRAIGHT);
      await advanceSeconds(60);
      expect(app.getSpeech()).toEqual([
        expect.stringMatching(/^Location uncertain/),
      ]);
      expect(app.getView()?.state).toBe('active');
      expect(app.fetchRoute).not.toHaveBeenCalled();
    },
  );

  test('a custom start 300 m from the walker: off-route detection starts once they first reach the route', async () => {
    const walk = await startTestWalk(
      {...STRAIGHT, hasCustomStart: true},
      {position: getPosition(0, -300)},
    );
    await advanceSeconds(30);
    expect(walk.getSpeech()).toEqual([
      expect.stringMatching(/The route starts 300 meters away/),
    ]);

    await walk.hold({position: getPosition(0, 0)}, 10);
    expect(walk.getSpeech().at(-1)).toMatch(/Follow Maple Road/);

    await walk.hold({position: BESIDE_ROUTE}, 2);
    expect(walk.getView()?.state).toBe('offRoute');
  });
});
