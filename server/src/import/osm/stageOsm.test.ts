import {createTemporaryDatabase} from '../../../../test/server/temporaryDatabase';
import {migrate} from '../../database/migrate';
import {withClient} from '../../database/withClient';
import {stageOsm} from './stageOsm';

const NODES = [
  {type: 'node', id: 1, lat: 37.1, lon: 127.1},
  {type: 'node', id: 2, lat: 37.2, lon: 127.2},
];

let database;
beforeAll(async () => {
  database = await createTemporaryDatabase();
  await withClient(database.url, migrate);
});
afterAll(() => database?.drop());

function queryStaged(elements, sql) {
  return withClient(database.url, async client => {
    await stageOsm(client, [elements]);
    return (await client.query(sql)).rows;
  });
}

test('a way keeps its node order and drops nodes that the extract lacks', async () => {
  const rows = await queryStaged(
    [...NODES, {type: 'way', id: 9, refs: [2, 404, 1]}],
    'SELECT node_ids, ST_AsText(geom) AS wkt FROM osm_way',
  );
  expect(rows).toEqual([
    {node_ids: ['2', '1'], wkt: 'LINESTRING(127.2 37.2,127.1 37.1)'},
  ]);
});

test('a way with fewer than two known nodes is dropped', async () => {
  expect(
    await queryStaged(
      [...NODES, {type: 'way', id: 9, refs: [1, 404]}],
      'SELECT id FROM osm_way',
    ),
  ).toEqual([]);
});

test('tag values with quotes, backslashes and line breaks are staged unchanged', async () => {
  const tags = {name: '"봄", \\N\n\\.\n카페'};
  expect(
    await queryStaged(
      [{...NODES[0], tags}, NODES[1]],
      'SELECT tags FROM osm_node',
    ),
  ).toEqual([{tags}]);
});
