import iconv from 'iconv-lite';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {busStopFormat} from './busStops';
import {entranceFormat} from './entrances';
import {readCsv} from './readCsv';
import {toiletFormat} from './toilets';

const directory = mkdtempSync(path.join(tmpdir(), 'gilnoon-csv-'));
const filePath = path.join(directory, 'input.csv');
afterAll(() => rmSync(directory, {recursive: true}));

function readContent(content, format = busStopFormat, log = () => {}) {
  writeFileSync(filePath, content);
  return readCsv(filePath, format, log);
}

const HEADER = '정류소명,X좌표,Y좌표';
// 똠 is in CP949 but not in EUC-KR.
const ROW = '똠방사거리,127.02,37.5';

test.each([
  ['UTF-8', `${HEADER}\n${ROW}`],
  ['CP949', iconv.encode(`${HEADER}\n${ROW}`, 'cp949')],
  ['a BOM and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
  ['blank rows', `\n${HEADER}\n\n,,\n${ROW}\n , ,\n`],
  ['headers in another case and spacing', `" 정류소 명",x 좌표,y_좌표\n${ROW}`],
  ['a title above the header', `버스 정류소 현황\n\n${HEADER}\n${ROW}`],
  ['decomposed Hangul', `${HEADER}\n${ROW}`.normalize('NFD')],
  ['full-width digits', `${HEADER}\n똠방사거리,１２７．０２,３７．５`],
  ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
  [
    'semicolons and decimal commas',
    '정류소명;X좌표;Y좌표\n똠방사거리;127,02;37,5',
  ],
])('reads a file with %s', async (_, content) => {
  expect(await readContent(content)).toMatchObject([
    {name: '똠방사거리', lat: 37.5, lon: 127.02},
  ]);
});

test('counts and locates the rows without usable coordinates', async () => {
  const log = jest.fn();
  await readContent(
    `${HEADER}\n${ROW}\n빈칸,,\n영점,0,0\n뒤바뀜,37.5,127.02\n투영,202345,544321`,
    busStopFormat,
    log,
  );
  expect(log).toHaveBeenCalledWith(
    `${filePath}: read 1 rows; skipped 4 without usable coordinates (line 3, 4, 5, 6)`,
  );
});

test.each([
  [
    'no coordinate columns',
    '정류소명,주소\n가,나',
    'has no coordinate columns',
  ],
  ['no content', '', 'has no coordinate columns'],
  ['no name column', '위도,경도\n37.5,127', 'has no column named 정류소명'],
  [
    'no usable row',
    `${HEADER}\n빈칸,,`,
    'has no usable row; skipped 1 without usable coordinates',
  ],
  ['an unclosed quote', `${HEADER}\n"${ROW}`, 'is not valid CSV'],
])('refuses a file with %s', async (_, content, expectedReason) => {
  await expect(readContent(content)).rejects.toThrow(
    `${filePath} ${expectedReason}`,
  );
});

test('names a missing file', async () => {
  await expect(readCsv('missing.csv', busStopFormat, () => {})).rejects.toThrow(
    'Cannot read missing.csv',
  );
});

test('skips closed and temporary toilets', async () => {
  const content =
    '건물명,유형,위도,경도\n솔숲공원,공중,37.5,127\n예식장_폐쇄,개방,37.5,127\n광장,임시화장실,37.5,127';
  expect(await readContent(content, toiletFormat)).toMatchObject([
    {siteName: '솔숲공원'},
  ]);
});

describe('the entrance file', () => {
  const header = 'Lat,Lon,Label,Side,Step-free';

  test.each([
    ['North-East,TRUE', {side: 'northeast', stepFree: true}],
    ['남쪽,아니요', {side: 'south', stepFree: false}],
    [',unknown', {side: null, stepFree: null}],
  ])('reads the cells %s', async (cells, expected) => {
    expect(
      await readContent(`${header}\n37.5,127,정문,${cells}`, entranceFormat),
    ).toMatchObject([expected]);
  });

  test.each([
    ['left,yes', 'line 2: side is "left"'],
    ['north,maybe', 'line 2: step_free is "maybe"'],
  ])('refuses the cells %s', async (cells, expectedMessage) => {
    await expect(
      readContent(`${header}\n37.5,127,정문,${cells}`, entranceFormat),
    ).rejects.toThrow(expectedMessage);
  });
});
