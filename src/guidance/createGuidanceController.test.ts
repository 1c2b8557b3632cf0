import {guidanceViewAtom, resumablePlanAtom} from '@/atoms/guidance';

import {createMemoryKeyValueStore} from '../../dev/standIns/simulatedStorage';
import {
  EAST,
  NORTH,
  SOUTH,
  createCrosswalk,
  createTestPlan,
  getPosition,
} from '../../test/guidance/createTestPlan';
import {
  advanceSeconds,
  launchGuidance,
  startTestWalk,
} from '../../test/guidance/startTestWalk';

const PLAN = createTestPlan([
  [NORTH, 60],
  [NORTH, 60, createCrosswalk()],
  [EAST, 100],
]);

type Walk = Awaited<ReturnType<typeof startTestWalk>>;

function getCalls(walk: Walk): string[] {
  return walk.getVibrations().filter(pattern => pattern !== 'aligned');
}

describe('stored plan', () => {
  test.each<[string, (walk: Walk) => unknown]>([
    ['End', walk => walk.controller.end()],
    ['arrival', walk => walk.walkTo(220)],
  ])('is deleted on %s', async (_, finish) => {
    const walk = await startTestWalk(PLAN);
    await finish(walk);
    const {store} = await launchGuidance({
      keyValueStore: walk.services.keyValueStore,
    });
    expect(store.get(resumablePlanAtom)).toBeNull();
  });

  test('is deleted when the offer is declined', async () => {
    const {keyValueStore} = (await startTestWalk(PLAN)).services;
    (await launchGuidance({keyValueStore})).controller.discardStoredPlan();
    const {store} = await launchGuidance({keyValueStore});
    expect(store.get(resumablePlanAtom)).toBeNull();
  });

  test('resumes on the right leg of a route that doubles back', async () => {
    const walk = await startTestWalk(
      createTestPlan([
        [NORTH, 150],
        [EAST, 10],
        [SOUTH, 250],
      ]),
    );
    await walk.walkTo(200);
    const {keyValueStore} = walk.services;
    const app = await launchGuidance({
      keyValueStore,
      position: getPosition(4.5, 110),
      headingDeg: SOUTH,
    });
    app.controller.resumeStoredPlan();
    expect(app.getView()?.remainingDistanceM).toBeCloseTo(210, -1);
  });

  test('resumed far from the route, gives the alert and no hour along the route', async () => {
    const {keyValueStore} = (await startTestWalk(PLAN)).services;
    const app = await launchGuidance({
      keyValueStore,
      position: getPosition(-80, 0),
    });
    app.controller.resumeStoredPlan();
    await advanceSeconds(8);
    expect(app.getSpeech()).toEqual([
      'Off route. Finding a new route.',
      'Guidance resumed.',
    ]);
  });

  test('an unreadable value is not offered', async () => {
    const keyValueStore = {
      ...createMemoryKeyValueStore(),
      getString: () => '{"version":',
    };
    const {store} = await launchGuidance({keyValueStore});
    expect(store.get(resumablePlanAtom)).toBeNull();
  });

  test('a failed write does not stop guidance', async () => {
    const keyValueStore = createMemoryKeyValueStore();
    jest.spyOn(keyValueStore, 'setString').mockImplementation(() => {
      throw new Error('Disk full');
    });
    const walk = await startTestWalk(PLAN, {keyValueStore});
    await walk.walkTo(220);
    expect(walk.getView()?.state).toBe('arrived');
  });
});

test('a refused background service is shown and spoken', async () => {
  const app = await launchGuidance();
  jest.spyOn(app.services.backgroundSession, 'start').mockResolvedValue(false);
  app.controller.start(PLAN);
  await advanceSeconds(12);
  expect(app.getView()?.isBackgroundRefused).toBe(true);
  expect(app.getSpeech(/^Keep the screen on/)).toHaveLength(1);
});

test('the background service outlasts the arrival message', async () => {
  const walk = await startTestWalk(PLAN);
  await walk.hold({isForeground: false});
  await walk.walkTo(213);
  expect(walk.getView()?.state).toBe('arrived');
  expect(walk.backgroundSession.isRunning()).toBe(true);
});

test('a service that finishes starting after End is stopped', async () => {
  const app = await launchGuidance();
  const {start} = app.backgroundSession;
  jest
    .spyOn(app.backgroundSession, 'start')
    .mockImplementation(async (...parameters) => {
      await new Promise(resolve => setTimeout(resolve, 500));
      return start(...parameters);
    });
  app.controller.start(PLAN);
  app.controller.end();
  await advanceSeconds(1);
  expect(app.backgroundSession.isRunning()).toBe(false);
});

test('guidance continues after the clock is set back', async () => {
  const walk = await startTestWalk(PLAN);
  jest.setSystemTime(Date.now() - 3_600_000);
  await walk.walkTo(55);
  expect(walk.getSpeech(/^Crosswalk/)).toHaveLength(2);
});

test('starting again replaces the running guidance', async () => {
  const walk = await startTestWalk(PLAN);
  walk.controller.start(PLAN);
  await walk.walkTo(55);
  expect(walk.getSpeech(/meters long/)).toHaveLength(1);
});

test('compass changes within one hour do not publish a new view', async () => {
  const walk = await startTestWalk(PLAN);
  const onChange = jest.fn();
  walk.store.sub(guidanceViewAtom, onChange);
  await walk.hold({headingDeg: 10}, 5);
  expect(onChange).not.toHaveBeenCalled();
});

describe('field scenarios', () => {
  test('speech stalls for 30 s: nothing stale plays afterwards', async () => {
    const walk = await startTestWalk(PLAN);
    await walk.walkTo(48);
    const stall = jest
      .spyOn(walk.services.speech, 'speak')
      .mockReturnValue(new Promise(() => {}));
    await walk.walkTo(48 + 30 * 1.2);
    stall.mockRestore();
    walk.log.clear();
    await walk.walkTo(119);
    expect(walk.getSpeech(/Crosswalk/)).toEqual([]);
    expect(walk.getSpeech().at(-1)).toBe("Turn right, 3 o'clock.");
  });

  test('audio focus refused: vibration goes on, and afterwards only the current instruction is spoken', async () => {
    const walk = await startTestWalk(PLAN);
    walk.log.clear();
    const phoneCall = jest
      .spyOn(walk.services.speech, 'speak')
      .mockResolvedValue('refused');
    await walk.walkTo(140);
    phoneCall.mockRestore();
    await walk.stand(20);
    expect(getCalls(walk)).toEqual(['hazard', 'hazard', 'turn_right']);
    expect(walk.getSpeech()).toEqual([
      "12 o'clock, 80 meters, then the destination.",
    ]);
  });

  test('the whole walk with the screen locked: the same hazards and turns, plus the off-route notification', async () => {
    const walk = await startTestWalk(PLAN);
    await walk.hold({isForeground: false});
    await walk.walkTo(150);
    await walk.walkToward(NORTH, 23);
    expect(getCalls(walk)).toEqual([
      'hazard',
      'hazard',
      'turn_right',
      'off_route',
    ]);
    expect(walk.getSpeech(/^(Crosswalk|Turn right)/)).toHaveLength(3);
    expect(walk.log.getTexts('notification')).toEqual([
      'Off route: Finding a new route.',
    ]);
  });

  test.each<[string, (walk: Walk) => unknown]>([
    ['End', walk => walk.controller.end()],
    ['arrival', walk => walk.hold({position: PLAN.entrance})],
  ])(
    '%s in the background: no location watch, timer, service or notification is left',
    async (_, finish) => {
      const walk = await startTestWalk(PLAN);
      const cancelAlert = jest.spyOn(
        walk.services.notifications,
        'cancelOffRouteAlert',
      );
      await walk.hold({isForeground: false, position: getPosition(-40, 0)}, 3);
      await finish(walk);
      await advanceSeconds(12);
      expect(walk.getLocationWatchCount()).toBe(0);
      expect(jest.getTimerCount()).toBe(0);
      expect(walk.backgroundSession.isRunning()).toBe(false);
      expect(cancelAlert).toHaveBeenCalledTimes(1);
    },
  );

  test('the app returns to the foreground: state unchanged, nothing repeated', async () => {
    const walk = await startTestWalk(PLAN);
    await walk.walkTo(35);
    await walk.stand(5);
    const view = walk.getView();
    walk.log.clear();
    await walk.hold({isForeground: false}, 15);
    await walk.hold({isForeground: true}, 15);
    expect(walk.getView()).toEqual(view);
    expect(walk.log.getEvents()).toEqual([]);
  });

  test('the system kills the app mid-walk: the next launch offers to resume', async () => {
    const walk = await startTestWalk(PLAN);
    await walk.walkTo(100);
    const app = await launchGuidance({
      keyValueStore: walk.services.keyValueStore,
      position: getPosition(0, 100),
    });
    expect(app.store.get(resumablePlanAtom)).toEqual(PLAN);

    app.controller.resumeStoredPlan();
    expect(app.getSpeech()).toEqual([
      expect.stringMatching(
        /^Guidance resumed\..* 20 meters, then turn right\.$/,
      ),
    ]);
  });
});
