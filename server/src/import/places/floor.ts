import type {OsmTags} from '../osm/OsmElement';

/** "지하1층", "지상 2층", "1,2층", "B1". */
export const FLOOR_TEXT =
  /(?:(지하|B)|지상)? ?(?<![\d-])(\d{1,2})(?:[,.~] ?\d{1,2})* ?층|\b(B)(\d)\b(?![호-])/i;
export const UNDERGROUND_MALL_NAME = /지하 ?도? ?(상가|쇼핑)/;
/** Not 지하철, 지하차도, 지하수 or 성지하이츠. */
export const UNDERGROUND_WORD = /지하(?![철차수이])/;

const MAX_FLOOR = 130;
const MIN_FLOOR = -10;

/** Returns the first floor that `text` names, in Korean numbering. */
export function parseFloor(text: string): number | null {
  const parts = FLOOR_TEXT.exec(text);
  if (!parts) {
    return null;
  }
  const [, basement = parts[3], number = parts[4]] = parts;
  return validateFloor(basement ? -Number(number) : Number(number));
}

export function readFloor(tags: OsmTags): number | null {
  const floorTag = tags['addr:floor'] ?? '';
  return (
    (/^-?\d+F?$/i.test(floorTag)
      ? validateFloor(parseInt(floorTag, 10))
      : parseFloor(floorTag)) ??
    parseFloor(getUnitText(tags)) ??
    parseLevel(tags.level)
  );
}

/** `layer=-1` is no evidence for an outline: many towers have it for their basements. */
export function isUndergroundStructure(tags: OsmTags): boolean {
  return (
    tags.location === 'underground' ||
    UNDERGROUND_MALL_NAME.test(tags.name ?? '')
  );
}

/** Mappers write the building, floor and unit into either tag. */
export function getUnitText(tags: OsmTags): string {
  const afterNumber = tags['addr:housenumber']?.replace(/^[\d-]+/, '') ?? '';
  return `${afterNumber} ${tags['addr:unit'] ?? ''}`;
}

/** OSM counts street level as 0. Of several levels, the walker needs the one nearest the street. */
function parseLevel(level: string | undefined): number | null {
  const levels = (level?.match(/(?<!\d)-?\d+(\.\d+)?/g) ?? [])
    .map(Number)
    .filter(Number.isInteger);
  if (levels.length === 0) {
    return null;
  }
  const spansStreetLevel = Math.min(...levels) < 0 && Math.max(...levels) > 0;
  const nearest = spansStreetLevel
    ? 0
    : levels.sort((first, second) => Math.abs(first) - Math.abs(second))[0];
  return validateFloor(nearest >= 0 ? nearest + 1 : nearest);
}

function validateFloor(floor: number): number | null {
  return floor !== 0 && floor >= MIN_FLOOR && floor <= MAX_FLOOR ? floor : null;
}
