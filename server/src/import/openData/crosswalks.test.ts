import iconv from 'iconv-lite';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {crosswalkFormat} from './crosswalks';
import {readCsv} from './readCsv';

async function readCp949Lines(...lines) {
  const directory = await mkdtemp(path.join(tmpdir(), 'gilnoon-crosswalks-'));
  try {
    const filePath = path.join(directory, 'crosswalks.csv');
    await writeFile(filePath, iconv.encode(lines.join('\r\n'), 'cp949'));
    return await readCsv(filePath, crosswalkFormat, () => {});
  } finally {
    await rm(directory, {recursive: true});
  }
}

test("Seoul's file yields an axis per LINK row and says nothing about signals", async () => {
  const rows = await readCp949Lines(
    '"노드링크 유형","노드 WKT","링크 WKT"',
    '"NODE","POINT(127.01 37.51)",""',
    '"LINK","","LINESTRING(127.01 37.51,127.0102 37.5101)"',
  );

  expect(rows).toEqual([
    {
      vertices: [
        {lat: 37.51, lon: 127.01},
        {lat: 37.5101, lon: 127.0102},
      ],
      hasSignal: null,
      hasAudibleSignal: null,
      hasTactilePaving: null,
    },
  ]);
});

test('the national file yields a point per row, and an empty flag is unknown', async () => {
  const rows = await readCp949Lines(
    '위도,경도,보행자신호등유무,음향신호기설치여부,점자블록유무',
    '37.51,127.01,Y,N,',
  );

  expect(rows).toEqual([
    {
      vertices: [{lat: 37.51, lon: 127.01}],
      hasSignal: true,
      hasAudibleSignal: false,
      hasTactilePaving: null,
    },
  ]);
});
