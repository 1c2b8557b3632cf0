import {arrivedPlanAtom, guidanceViewAtom} from '@/atoms/guidance';

import {
  EAST,
  NORTH,
  SOUTH,
  createTestPlan,
  getPosition,
} from '../../test/guidance/createTestPlan';
import {startTestWalk} from '../../test/guidance/startTestWalk';
import type {GuidancePlan} from './GuidancePlan';

const STRAIGHT = createTestPlan([[NORTH, 100]]);

function createPlanBesidePath(distanceM: number): GuidancePlan {
  return createTestPlan([
    [NORTH, 100],
    [EAST, distanceM, {pathKind: 'approach'}],
  ]);
}

function createCafePlan(distanceM: number): GuidancePlan {
  const plan = createPlanBesidePath(distanceM);
  return {
    ...plan,
    entrance: null,
    place: {
      ...plan.place,
      name: 'Zelkova Coffee',
      buildingName: 'Hana Building',
      floor: 2,
    },
  };
}

test('9 m from the entrance is not an arrival', async () => {
  const walk = await startTestWalk(STRAIGHT);
  await walk.walkTo(91);
  expect(walk.getView()?.state).toBe('active');
});

test('an earlier leg that passes within 8 m of the entrance arrives', async () => {
  const walk = await startTestWalk(
    createTestPlan([
      [NORTH, 100],
      [EAST, 6],
      [SOUTH, 80],
    ]),
  );
  await walk.walkTo(20);
  expect(walk.getView()?.state).toBe('arrived');
});

test('arrival at a place without an entrance says "entrance unknown"', async () => {
  const walk = await startTestWalk(createCafePlan(5));
  await walk.walkTo(100);
  expect(walk.getSpeech().at(-1)).toMatch(
    /^You have arrived\..* Entrance unknown\./,
  );
});

test('a destination in the roadway is reached on the sidewalk and gets no direction', async () => {
  const {route, place, entrance} = createPlanBesidePath(18);
  const walk = await startTestWalk({
    ...STRAIGHT,
    route: {...STRAIGHT.route, destination: route.destination},
    place,
    entrance,
  });
  await walk.walkTo(100);
  expect(walk.getSpeech().at(-1)).toBe(
    'You have arrived. The map puts Main entrance in the roadway. Stay on the sidewalk.',
  );
});

test('the arrival message finishes and stays repeatable after the screen has closed', async () => {
  const walk = await startTestWalk(STRAIGHT);
  await walk.walkTo(92);
  const {plan} = walk.store.get(guidanceViewAtom);
  const stop = jest.spyOn(walk.services.speech, 'stop');
  walk.controller.end();
  expect(stop).not.toHaveBeenCalled();
  expect(walk.store.get(arrivedPlanAtom)).toEqual(plan);
});

test('a walker who stands at the door with a lagging fix hears where it is, once', async () => {
  const walk = await startTestWalk(STRAIGHT);
  await walk.walkTo(100, {error: {bearingDeg: SOUTH, distanceM: 15}});
  await walk.stand(60);
  expect(walk.getSpeech(/^Main entrance/)).toEqual([
    "Main entrance is at 12 o'clock, about 15 meters.",
  ]);
});

test('the Korean arrival picks the particle and reads the exit number', async () => {
  const plan = {
    ...STRAIGHT,
    entrance: {...STRAIGHT.entrance!, label: '10번 출구'},
  };
  const walk = await startTestWalk(plan, {language: 'ko'});
  await walk.walkTo(92);
  expect(walk.getSpeech().at(-1)).toBe(
    '도착했습니다. 십 번 출구는 12시 방향, 약 10미터입니다.',
  );
});

describe('field scenarios', () => {
  test('arrival at 8 m: the entrance, with its hour and remaining distance', async () => {
    const walk = await startTestWalk(createPlanBesidePath(6));
    await walk.walkTo(95);
    expect(walk.getSpeech().at(-1)).toBe(
      "You have arrived. Main entrance is at 2 o'clock, about 10 meters.",
    );
  });

  test('a café whose point is 15 m indoors, no entrance: described from the path, not directed at the wall', async () => {
    const walk = await startTestWalk(createCafePlan(15));
    await walk.walkTo(100);
    await walk.stand(20);
    expect(walk.getSpeech().at(-1)).toBe(
      'Near the destination. Zelkova Coffee is on your right, about 15 meters. Entrance unknown. Hana Building, Floor 2. Directions stop here. Press End when you are done.',
    );
    expect(walk.getSpeech(/turn right|3 o'clock/i)).toEqual([]);
    expect(walk.getView()?.state).toBe('active');
  });

  test('the walker passes the entrance at 12 m: told that it is behind, with hour and distance', async () => {
    const walk = await startTestWalk(createPlanBesidePath(12));
    await walk.walkTo(100);
    await walk.walkToward(NORTH, 10);
    expect(walk.getSpeech().at(-1)).toBe(
      "Main entrance is behind you, at 4 o'clock, about 15 meters.",
    );
  });

  test('an entrance 12 m beside the end of the path is found from there', async () => {
    const walk = await startTestWalk(createPlanBesidePath(12));
    await walk.walkTo(100);
    await walk.hold({position: getPosition(5, 100)});
    expect(walk.getView()?.state).toBe('arrived');
  });
});
