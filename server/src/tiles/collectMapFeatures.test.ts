import {offsetCoordinates, SERVICE_AREAS} from '@gilnoon/domain';

import {collectMapFeatures} from './collectMapFeatures';

const CENTER = SERVICE_AREAS[0].center;

function createNode(id, eastM, northM) {
  return {
    type: 'node',
    id,
    ...offsetCoordinates(offsetCoordinates(CENTER, 90, eastM), 0, northM),
  };
}

function createSquareNodes(firstId, halfSideM) {
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([east, north], index) =>
    createNode(firstId + index, east * halfSideM, north * halfSideM),
  );
}

function collectWay(refs, tags) {
  return collectMapFeatures([
    [...createSquareNodes(1, 20), {type: 'way', id: 1, refs, tags}],
  ]);
}

test.each([
  ['primary', 'major'],
  ['tertiary', 'secondary'],
  ['residential', 'street'],
  ['service', 'alley'],
  ['steps', 'path'],
])('highway=%s has road class %s', async (highway, expectedClass) => {
  const {roads} = await collectWay([1, 2], {highway});

  expect(roads.map(road => road.properties.class)).toEqual([expectedClass]);
});

test.each([
  {highway: 'primary', tunnel: 'yes'},
  {highway: 'footway', level: '-1'},
  {highway: 'footway', footway: 'sidewalk'},
  {highway: 'construction'},
  {highway: 'constructor'},
  {building: 'train_station', location: 'underground'},
  {building: 'no'},
])('a way tagged %j is not drawn', async tags => {
  expect(await collectWay([1, 2, 3, 4, 1], tags)).toEqual({
    buildings: [],
    roads: [],
  });
});

test('a road is split where a node is missing', async () => {
  const {roads} = await collectWay([1, 2, 99, 3, 4], {highway: 'primary'});

  expect(roads[0].geometry.coordinates.map(line => line.length)).toEqual([
    2, 2,
  ]);
});

test.each([
  ['a missing node', [1, 2, 99, 4, 1]],
  ['an open outline', [1, 2, 3, 4]],
])('a building with %s is dropped', async (_, refs) => {
  expect((await collectWay(refs, {building: 'yes'})).buildings).toEqual([]);
});

test('a building relation joins its outer ways and keeps its courtyard', async () => {
  const {buildings} = await collectMapFeatures([
    [...createSquareNodes(1, 20), ...createSquareNodes(5, 5)],
    [
      {type: 'way', id: 1, refs: [1, 2, 3]},
      {type: 'way', id: 2, refs: [1, 4, 3]},
      {type: 'way', id: 3, refs: [5, 6, 7, 8, 5]},
      {
        type: 'relation',
        id: 1,
        tags: {type: 'multipolygon', building: 'yes'},
        members: [
          {type: 'way', ref: 1, role: 'outer'},
          {type: 'way', ref: 2, role: 'outer'},
          {type: 'way', ref: 3, role: 'inner'},
        ],
      },
    ],
  ]);

  expect(buildings).toHaveLength(1);
  expect(buildings[0].geometry.coordinates.map(ring => ring.length)).toEqual([
    5, 5,
  ]);
});

test('a road far from every service area is not retained', async () => {
  const {roads} = await collectMapFeatures([
    [
      createNode(1, 0, 50_000),
      createNode(2, 100, 50_000),
      {type: 'way', id: 1, refs: [1, 2], tags: {highway: 'primary'}},
    ],
  ]);

  expect(roads).toEqual([]);
});
