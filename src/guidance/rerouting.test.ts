import {BackendError} from '@/api/BackendApi';
import {type Route, getDistanceM} from '@gilnoon/domain';

import {
  EAST,
  NORTH,
  WEST,
  createCrosswalk,
  createTestPlan,
  createTestRoute,
  getPosition,
} from '../../test/guidance/createTestPlan';
import {advanceSeconds, startTestWalk} from '../../test/guidance/startTestWalk';

/** Traffic is on the left, to the west. */
const STRAIGHT = createTestPlan([[NORTH, 300]]);
const BESIDE_ROUTE = getPosition(30, 0);
const DETOUR = createTestRoute(
  [
    [NORTH, 300, {streetName: 'Pine Road'}],
    [WEST, 30],
  ],
  BESIDE_ROUTE,
);

/** The reply to a request from beside `STRAIGHT`. */
const SAME_STREETS = createTestRoute(
  [
    [WEST, 28, {pathKind: 'approach'}],
    [NORTH, 235],
  ],
  getPosition(28, 65),
);
const DRIFT = {bearingDeg: EAST, distanceM: 28};

/** Drifts off at 50 m, and walks on until the reroute has returned the same streets. */
async function startDrift() {
  const walk = await startTestWalk(STRAIGHT);
  walk.fetchRoute.mockResolvedValue(SAME_STREETS);
  await walk.walkTo(50);
  walk.log.clear();
  await walk.walkTo(66, {error: DRIFT});
  return walk;
}

async function startOffRoute() {
  const walk = await startTestWalk(STRAIGHT);
  walk.log.clear();
  await walk.hold({position: BESIDE_ROUTE}, 2);
  return walk;
}

describe('a reroute that returns the same streets', () => {
  test('is followed by the current instruction', async () => {
    const walk = await startDrift();
    await walk.stand(10);
    expect(walk.getSpeech().slice(-2)).toEqual([
      'The route is unchanged. Your location may be drifting.',
      "12 o'clock, 230 meters, then the destination.",
    ]);
  });

  test('tolerates the deviation for 30 s only', async () => {
    const walk = await startDrift();
    await walk.walkTo(66 + 31 * 1.2, {error: DRIFT});
    expect(walk.getSpeech(/^Off route/)).toHaveLength(2);
  });

  test('does not hide a walk away from the route', async () => {
    const walk = await startDrift();
    await walk.walkToward(EAST, 16);
    expect(walk.getView()?.state).toBe('offRoute');
  });
});

describe('rerouting', () => {
  test('a fork at 25° on the road side is not taken for drift', async () => {
    const walk = await startTestWalk(STRAIGHT);
    await walk.walkToward(335, 60);
    const [{start}] = walk.fetchRoute.mock.calls[0];
    expect(getDistanceM(start, walk.state.get().position!)).toBeLessThan(2);
  });

  test('a new route is introduced with its road', async () => {
    const walk = await startOffRoute();
    walk.fetchRoute.mockResolvedValue(DETOUR);
    await advanceSeconds(10);
    expect(walk.getSpeech().at(-1)).toBe(
      "New route. Follow Pine Road with traffic on your left. 12 o'clock, 300 meters, then turn left.",
    );
  });

  test('a failure keeps the old route, is spoken once and is retried every 10 s', async () => {
    const walk = await startOffRoute();
    await advanceSeconds(30);
    expect(walk.fetchRoute).toHaveBeenCalledTimes(3);
    expect(walk.getSpeech(/^Route unavailable offline/)).toHaveLength(1);
    expect(walk.getView()?.plan.route).toBe(STRAIGHT.route);
  });

  test('an entrance that the server no longer knows is reached by its stored position', async () => {
    const walk = await startOffRoute();
    walk.fetchRoute
      .mockRejectedValueOnce(
        new BackendError('invalid_request', 'Unknown entranceId'),
      )
      .mockResolvedValue(DETOUR);
    await advanceSeconds(10);
    const {lat, lon} = STRAIGHT.entrance!;
    expect(walk.fetchRoute.mock.calls[1][0]).toMatchObject({
      destination: {lat, lon},
      entranceId: null,
    });
    expect(walk.getView()?.state).toBe('active');
  });

  test('no route is requested while the location is uncertain', async () => {
    const walk = await startOffRoute();
    await walk.hold({accuracyM: 80}, 30);
    expect(walk.fetchRoute).not.toHaveBeenCalled();

    await walk.hold({accuracyM: 5});
    expect(walk.fetchRoute).toHaveBeenCalledTimes(1);
  });

  test('a fix that jumps across the road keeps the trusted side', async () => {
    const walk = await startTestWalk(STRAIGHT);
    await walk.walkTo(50);
    await walk.walkTo(65, {error: {bearingDeg: WEST, distanceM: 30}});
    expect(
      getDistanceM(walk.fetchRoute.mock.calls[0][0].start, getPosition(0, 64)),
    ).toBeLessThan(2);
  });

  test('a walked crossing changes the side', async () => {
    const walk = await startTestWalk(STRAIGHT);
    await walk.walkTo(50);
    await walk.walkToward(WEST, 33);
    expect(
      getDistanceM(
        walk.fetchRoute.mock.calls[0][0].start,
        getPosition(-32, 50),
      ),
    ).toBeLessThan(2);
  });

  test('hazards are still called during a deviation, without a direction', async () => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 80],
        [NORTH, 100, createCrosswalk()],
      ]),
    );
    await walk.walkTo(55, {error: {bearingDeg: EAST, distanceM: 25}});
    expect(walk.getSpeech(/^Crosswalk/)).toEqual([
      'Crosswalk on the route, in 30 meters. Signal unknown.',
    ]);
  });
});

describe('field scenarios', () => {
  test('reroute arrives 8 m before a turn: the turn is spoken first', async () => {
    const walk = await startOffRoute();
    walk.fetchRoute.mockResolvedValue(
      createTestRoute(
        [
          [NORTH, 8],
          [EAST, 100],
        ],
        BESIDE_ROUTE,
      ),
    );
    await advanceSeconds(10);
    expect(walk.getSpeech().at(-1)).toMatch(
      /^12 o'clock, 10 meters, then turn right\. New route\./,
    );
  });

  test('timers freeze and then fire in a burst, fixes keep coming: exactly one reroute, at 10 s', async () => {
    const walk = await startTestWalk(STRAIGHT);
    const frozenCallbacks: (() => void)[] = [];
    await advanceSeconds(1);
    const {clock} = walk.services;
    const {setTimeout} = clock;
    // The simulated GPS shares the clock and is recognized by its interval.
    const freeze = jest
      .spyOn(clock, 'setTimeout')
      .mockImplementation((callback, delayMs) => {
        if (delayMs === 1000) {
          return setTimeout(callback, delayMs);
        }
        frozenCallbacks.push(callback);
        return () => {};
      });
    walk.fetchRoute.mockResolvedValue(DETOUR);
    await walk.hold({position: BESIDE_ROUTE}, 2 + 9);
    expect(walk.fetchRoute).toHaveBeenCalledTimes(0);

    await advanceSeconds(1);
    expect(walk.fetchRoute).toHaveBeenCalledTimes(1);

    freeze.mockRestore();
    frozenCallbacks.forEach(callback => callback());
    await advanceSeconds(30);
    expect(walk.fetchRoute).toHaveBeenCalledTimes(1);
  });

  test('GPS drifts off for 30 s and the reroute returns the same streets: one alert, and the route is not read out again', async () => {
    const walk = await startDrift();
    await walk.walkTo(86, {error: DRIFT});
    await walk.walkTo(150);
    expect(walk.getSpeech(/^Off route/)).toHaveLength(1);
    expect(walk.getSpeech(/New route|Maple Road/)).toEqual([]);
    expect(walk.getView()?.state).toBe('active');
  });

  type Walk = Awaited<ReturnType<typeof startOffRoute>>;
  test.each<[string, (walk: Walk) => unknown]>([
    ['End', walk => walk.controller.end()],
    ['Pause', walk => walk.controller.pause()],
    ['a return to the route', walk => walk.hold({position: getPosition(0, 0)})],
  ])(
    'a reroute reply arrives after %s: it is ignored',
    async (_, interrupt) => {
      const walk = await startOffRoute();
      let reply = (_route: Route) => {};
      jest
        .spyOn(walk.services.api, 'fetchRoute')
        .mockReturnValue(new Promise(resolve => (reply = resolve)));
      await advanceSeconds(10);
      await interrupt(walk);
      const view = walk.getView();
      reply(DETOUR);
      await advanceSeconds(5);
      expect(walk.getView()).toEqual(view);
      expect(walk.getSpeech(/New route/)).toEqual([]);
    },
  );
});
