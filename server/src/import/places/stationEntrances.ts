import {
  type Coordinates,
  getBearingDeg,
  getDistanceM,
  type LocalizedText,
} from '@gilnoon/domain';

import type {StoredEntrance} from '../../places/StoredEntrance';
import {hasHangul, toEnglishName} from '../../text/toEnglishName';
import type {ElevatorRow} from '../openData/elevators';
import type {OsmTags} from '../osm/OsmElement';
import {createPositionId} from './ImportedPlace';
import {isPublicEntrance, readStepFree} from './doors';
import {selectNearest, toCompassSide} from './geometry';
import type {StationFeature} from './osmFeatures';
import {cleanText, localizeName} from './placeNames';
import {toStationStem} from './stationNames';

/** An exit or elevator that is not yet assigned to a station. */
export interface StationAccess extends Coordinates {
  id: string;
  kind: 'subway_exit' | 'elevator';
  /** "10" or "9-1". */
  exitNumber: string | null;
  /** The adjoining mall, when `exitNumber` is in its numbering and not in the station's. */
  mallName: string | null;
  description: LocalizedText | null;
  stepFree: boolean | null;
  /** The station names that its source mentions. */
  stationStems: string[];
  /** True when its source does not say that it serves a station, so that only a name can assign it. */
  needsStationName: boolean;
}

const STATION_AND_EXIT = /^(?:[^(]|\([^)]*\))*?[\d-]+ ?번? ?출입?구|^\S+역/;
const MALL_EXIT = /([가-힣]+(?:몰|상가|쇼핑센터)) ?(\d+(?:-\d+)?) ?번/;
const MAX_SAME_ELEVATOR_DISTANCE_M = 10;
const MAX_ELEVATOR_EXIT_DISTANCE_M = 80;

export function readMappedAccess({
  id,
  lat,
  lon,
  tags,
  stopAreaNames,
}: StationFeature): StationAccess | null {
  const texts = [tags.ref, tags.name, tags.description].map(cleanText);
  if (
    !isPublicEntrance(tags) ||
    texts.some(text => /공사 ?중|폐쇄/.test(text))
  ) {
    return null;
  }
  const isExit = 'railway' in tags;
  const isElevator =
    tags.highway === 'elevator' || texts.some(text => /엘리베이터$/.test(text));
  // An elevator that only links the concourse to a platform is not an entrance.
  if (!isExit && !reachesStreet(tags)) {
    return null;
  }
  const exitNumber = isElevator ? null : readExitNumber(texts);
  const mallName = readMallName(texts.join(' '), exitNumber);
  return {
    id,
    lat,
    lon,
    kind: isElevator ? 'elevator' : 'subway_exit',
    exitNumber,
    mallName,
    description: isElevator || mallName ? null : readExitRemark(tags),
    stepFree: isElevator ? true : readStepFree(tags),
    stationStems: [...stopAreaNames, ...texts].map(toStationStem),
    needsStationName: !isExit,
  };
}

export function toElevatorAccess(row: ElevatorRow): StationAccess {
  return {
    id: createPositionId('elevator', row),
    lat: row.lat,
    lon: row.lon,
    kind: 'elevator',
    exitNumber: null,
    mallName: null,
    description: null,
    stepFree: true,
    stationStems: row.stationName ? [toStationStem(row.stationName)] : [],
    needsStationName: false,
  };
}

/** Returns the station's exits in numerical order, those of adjoining malls, then the elevators, each labelled by its nearest exit. */
export function toStationEntrances(
  center: Coordinates,
  accesses: StationAccess[],
): StoredEntrance[] {
  const exits = accesses
    .filter(({kind}) => kind === 'subway_exit')
    .sort(
      (first, second) =>
        Number(first.mallName !== null) - Number(second.mallName !== null) ||
        (first.exitNumber ?? 'x').localeCompare(
          second.exitNumber ?? 'x',
          'en',
          {
            numeric: true,
          },
        ),
    );
  const numberedExits = exits.filter(
    ({exitNumber, mallName}) => exitNumber && !mallName,
  );
  const elevators = accesses
    .filter(({kind}) => kind === 'elevator')
    .filter((elevator, index, all) =>
      all
        .slice(0, index)
        .every(
          other => getDistanceM(other, elevator) > MAX_SAME_ELEVATOR_DISTANCE_M,
        ),
    );

  const elevatorLabels = numberRepeatedLabels(
    elevators.map(elevator => getElevatorLabel(elevator, numberedExits)),
  );
  const labels = [...exits.map(getExitLabel), ...elevatorLabels];

  return [...exits, ...elevators].map((access, index) => ({
    id: access.id,
    lat: access.lat,
    lon: access.lon,
    kind: access.kind,
    label: labels[index],
    description: access.description,
    stepFree: access.stepFree,
    side: toCompassSide(getBearingDeg(center, access)),
  }));
}

function getExitLabel({exitNumber, mallName}: StationAccess): LocalizedText {
  if (mallName) {
    return localizeName(`${mallName} ${exitNumber}번 출구`);
  }
  return exitNumber
    ? {ko: `${exitNumber}번 출구`, en: `Exit ${exitNumber}`}
    : {ko: '출입구', en: 'Entrance'};
}

function getElevatorLabel(
  elevator: StationAccess,
  numberedExits: StationAccess[],
): LocalizedText {
  const [exit] = selectNearest(
    numberedExits,
    elevator,
    MAX_ELEVATOR_EXIT_DISTANCE_M,
  );
  return exit
    ? {
        ko: `${exit.exitNumber}번 출구 쪽 엘리베이터`,
        en: `Elevator near Exit ${exit.exitNumber}`,
      }
    : {ko: '엘리베이터', en: 'Elevator'};
}

function numberRepeatedLabels(labels: LocalizedText[]): LocalizedText[] {
  return labels.map(label => {
    const equalLabels = labels.filter(({ko}) => ko === label.ko);
    const suffix =
      equalLabels.length > 1 ? ` (${equalLabels.indexOf(label) + 1})` : '';
    return {ko: label.ko + suffix, en: label.en + suffix};
  });
}

function readExitNumber([ref, ...texts]: string[]): string | null {
  if (/^\d+(-\d+)?$/.test(ref)) {
    return ref;
  }
  // A number in parentheses belongs to an adjoining mall.
  const text = [ref, ...texts].join(' ').replace(/\(.*?\)/g, '');
  return /(\d+(?:-\d+)?) ?번? ?출입?구/.exec(text)?.[1] ?? null;
}

/** Returns "시티스타몰" for exit 1 described as "시청역 (시티스타몰 1번출구)". */
function readMallName(text: string, exitNumber: string | null): string | null {
  const [, mallName, mallExitNumber] = MALL_EXIT.exec(text) ?? [];
  const isAlsoStationExit = new RegExp(`역 ?${exitNumber} ?번`).test(text);
  return mallExitNumber === exitNumber && !isAlsoStationExit ? mallName : null;
}

/** Most descriptions repeat the station and number. Returns what one adds: "공항철도역" of "서울역 1번출구 (공항철도역)". */
function readExitRemark(tags: OsmTags): LocalizedText | null {
  const description = cleanText(tags.description).split(';')[0];
  const remark = description
    .replace(STATION_AND_EXIT, '')
    .replace(/^ ?\((.*)\)$/, '$1')
    .trim();
  const [, korean = remark, english] = /^(.+)\. ([a-z ]+)$/i.exec(remark) ?? [];
  return hasHangul(korean)
    ? {ko: korean, en: english ?? toEnglishName(korean)}
    : null;
}

function reachesStreet({level}: OsmTags): boolean {
  return level === undefined || /(?<![-\d])[01]\b|\d-[01]\b/.test(level);
}
