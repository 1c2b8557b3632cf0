import {
  COMPASS_SIDES,
  type CompassSide,
  type Coordinates,
} from '@gilnoon/domain';

import {
  LATITUDE_HEADERS,
  LONGITUDE_HEADERS,
  parseCoordinates,
} from './parseCoordinates';
import {
  defineCsvFormat,
  InvalidCellError,
  NO_COORDINATES,
  type SkipReason,
} from './readCsv';

/** A door that an operator has surveyed. */
export interface EntranceRow extends Coordinates {
  label: string;
  side: CompassSide | null;
  description: string | null;
  stepFree: boolean | null;
}

const SIDE_SPELLINGS: Record<CompassSide, string[]> = {
  north: ['n', '북'],
  northeast: ['ne', '북동', '동북'],
  east: ['e', '동'],
  southeast: ['se', '남동', '동남'],
  south: ['s', '남'],
  southwest: ['sw', '남서', '서남'],
  west: ['w', '서'],
  northwest: ['nw', '북서', '서북'],
};
const YES_SPELLINGS = ['yes', 'y', 'true', '1', 'o', '예', '네'];
const NO_SPELLINGS = ['no', 'n', 'false', '0', 'x', '아니오', '아니요'];
const UNKNOWN_SPELLINGS = [
  '',
  'unknown',
  '-',
  '?',
  'n/a',
  'na',
  'null',
  '모름',
];

export const entranceFormat = defineCsvFormat({
  columns: {
    lat: ['lat', ...LATITUDE_HEADERS],
    lon: ['lon', ...LONGITUDE_HEADERS],
    label: ['label', '이름'],
    side: ['side', '방향'],
    description: ['description', '설명'],
    stepFree: ['step_free', '무단차'],
  },
  coordinateColumns: [['lat', 'lon']],
  requiredColumns: ['label'],
  parseRow(cells): EntranceRow | SkipReason {
    const position = parseCoordinates(cells.lat, cells.lon);
    if (!position) {
      return NO_COORDINATES;
    }
    if (!cells.label) {
      throw new InvalidCellError('label is empty.');
    }
    return {
      ...position,
      label: cells.label,
      side: parseSide(cells.side),
      description: cells.description || null,
      stepFree: parseStepFree(cells.stepFree),
    };
  },
});

function parseSide(cell: string): CompassSide | null {
  if (UNKNOWN_SPELLINGS.includes(cell.toLowerCase())) {
    return null;
  }
  const spelling = cell.toLowerCase().replace(/[ _-]|[쪽측]$/g, '');
  const side = COMPASS_SIDES.find(
    candidate =>
      candidate === spelling || SIDE_SPELLINGS[candidate].includes(spelling),
  );
  if (!side) {
    throw new InvalidCellError(
      `side is "${cell}"; expected ${COMPASS_SIDES.join(', ')} or an empty cell.`,
    );
  }
  return side;
}

function parseStepFree(cell: string): boolean | null {
  const spelling = cell.toLowerCase();
  if (UNKNOWN_SPELLINGS.includes(spelling)) {
    return null;
  }
  if (![...YES_SPELLINGS, ...NO_SPELLINGS].includes(spelling)) {
    throw new InvalidCellError(
      `step_free is "${cell}"; expected yes, no, unknown or an empty cell.`,
    );
  }
  return YES_SPELLINGS.includes(spelling);
}
