import {P, match} from 'ts-pattern';
import {v4 as createUuid} from 'uuid';

import {
  type Crossing,
  type Hazard,
  type Language,
  type LocalizedText,
  type Maneuver,
  type PathKind,
  type Route,
  type RouteRequest,
  type Stairs,
  type Step,
  getAngleDifferenceDeg,
  getBearingDeg,
  getDistanceM,
} from '@gilnoon/domain';

import type {OsmTags} from '../../../server/src/import/osm/OsmElement';
import type {Leg} from './findSamplePath';
import {SAMPLE_WAYS, getLocalizedTag, parseYesNo} from './sampleIndex';

const WALKING_SPEED_MPS = 1;
const SIGNAL_WAIT_S = 45;

const STEP_TEXTS: Record<Maneuver | Exclude<Hazard, 'none'>, LocalizedText> = {
  straight: {ko: '직진', en: 'Go straight'},
  left: {ko: '왼쪽으로 돌기', en: 'Turn left'},
  right: {ko: '오른쪽으로 돌기', en: 'Turn right'},
  slight_left: {ko: '약간 왼쪽으로', en: 'Bear left'},
  slight_right: {ko: '약간 오른쪽으로', en: 'Bear right'},
  uturn: {ko: '뒤로 돌기', en: 'Turn around'},
  arrive: {ko: '도착', en: 'Arrive'},
  crosswalk: {ko: '횡단보도', en: 'Crosswalk'},
  stairs: {ko: '계단', en: 'Stairs'},
  elevator: {ko: '엘리베이터', en: 'Elevator'},
  ramp: {ko: '경사로', en: 'Ramp'},
};

function getManeuver(previous: Leg | undefined, leg: Leg): Maneuver {
  const turnDeg = previous
    ? getAngleDifferenceDeg(
        getBearingDeg(previous.from, previous.to),
        getBearingDeg(leg.from, leg.to),
      )
    : 0;
  return match<number, Maneuver>(turnDeg)
    .with(P.number.between(-20, 20), () => 'straight')
    .with(P.number.between(0, 50), () => 'slight_right')
    .with(P.number.between(-50, 0), () => 'slight_left')
    .with(P.number.between(0, 150), () => 'right')
    .with(P.number.between(-150, 0), () => 'left')
    .otherwise(() => 'uturn');
}

function getCrossingKind(tags: OsmTags): Crossing['kind'] {
  if (tags.crossing !== 'unmarked') {
    return 'marked';
  }
  const street = SAMPLE_WAYS.find(
    way => way.tags?.name === tags['street:name'],
  );
  return street?.tags?.highway === 'residential' ? 'side_street' : 'unmarked';
}

function getCrossing(
  tags: OsmTags | null,
  lengthM: number,
  language: Language,
): Crossing | null {
  if (tags?.footway !== 'crossing') {
    return null;
  }
  return {
    kind: getCrossingKind(tags),
    roadName: getLocalizedTag(tags, 'street:name', language),
    lengthM,
    hasSignal: tags.crossing === 'traffic_signals',
    hasAudibleSignal: parseYesNo(tags['traffic_signals:sound']),
    hasTactilePaving: parseYesNo(tags.tactile_paving),
    endsOnIsland: false,
  };
}

function getStairs({tags, isReversed}: Leg): Stairs | null {
  if (tags?.highway !== 'steps') {
    return null;
  }
  return {
    direction: (tags.incline === 'up') === isReversed ? 'down' : 'up',
    stepCount: tags.step_count ? Number(tags.step_count) : null,
    hasHandrail: parseYesNo(tags.handrail),
    isEscalator: false,
  };
}

function getHazard(leg: Leg, crossing: Crossing | null): Hazard {
  if (crossing && crossing.kind !== 'side_street') {
    return 'crosswalk';
  }
  return match<Leg, Hazard>(leg)
    .with({from: {tags: {highway: 'elevator'}}}, () => 'elevator')
    .with({tags: {highway: 'steps'}}, () => 'stairs')
    .with({tags: {ramp: 'yes'}}, () => 'ramp')
    .otherwise(() => 'none');
}

function getPathKind(tags: OsmTags | null): PathKind {
  return match<OsmTags | null, PathKind>(tags)
    .with(null, () => 'approach')
    .with({tunnel: 'yes'}, () => 'underground')
    .with({footway: 'sidewalk'}, () => 'sidewalk')
    .otherwise(() => 'footway');
}

/** Joins the legs that continue straight along one way, so that each remaining leg begins a step. */
function mergeLegs(legs: Leg[]): Leg[] {
  const mergedLegs: Leg[] = [];
  for (const leg of legs) {
    const previous = mergedLegs.at(-1);
    if (
      previous?.tags === leg.tags &&
      getManeuver(previous, leg) === 'straight' &&
      leg.from.tags?.highway !== 'elevator'
    ) {
      previous.to = leg.to;
    } else {
      mergedLegs.push({...leg});
    }
  }
  return mergedLegs;
}

function listSteps(legs: Leg[], language: Language): Step[] {
  let offsetM = 0;
  const steps = legs.map((leg, index): Step => {
    const distanceM = getDistanceM(leg.from, leg.to);
    const crossing = getCrossing(leg.tags, distanceM, language);
    const maneuver = getManeuver(legs[index - 1], leg);
    const hazard = getHazard(leg, crossing);
    const pathKind = getPathKind(leg.tags);
    const isSidewalk = pathKind === 'sidewalk';
    const roadSide = leg.isReversed ? 'left' : 'right';
    offsetM += distanceM;
    return {
      index,
      lat: leg.from.lat,
      lon: leg.from.lon,
      distanceM,
      offsetM: offsetM - distanceM,
      maneuver,
      hazard,
      text: STEP_TEXTS[hazard === 'none' ? maneuver : hazard][language],
      pathKind,
      streetName: isSidewalk
        ? getLocalizedTag(leg.tags ?? {}, 'street:name', language)
        : null,
      roadSide: isSidewalk ? roadSide : null,
      crossing,
      stairs: getStairs(leg),
    };
  });
  const {lat, lon} = legs[legs.length - 1].to;
  const arrival: Step = {
    ...steps[steps.length - 1],
    index: steps.length,
    lat,
    lon,
    distanceM: 0,
    offsetM,
    maneuver: 'arrive',
    hazard: 'none',
    text: STEP_TEXTS.arrive[language],
    crossing: null,
    stairs: null,
  };
  return [...steps, arrival];
}

/** `legs` must not be empty. */
export function createSampleRoute(
  request: RouteRequest,
  legs: Leg[],
  language: Language,
): Route {
  const steps = listSteps(mergeLegs(legs), language);
  const distanceM = steps[steps.length - 1].offsetM;
  const signalCount = steps.filter(({crossing}) => crossing?.hasSignal).length;
  const {start, destination, entranceId} = request;
  return {
    id: createUuid(),
    start: {lat: start.lat, lon: start.lon, label: ''},
    destination: {
      lat: destination.lat,
      lon: destination.lon,
      label: '',
      entranceId,
    },
    polyline: steps.map(({lat, lon}) => ({lat, lon})),
    distanceM,
    durationS: distanceM / WALKING_SPEED_MPS + signalCount * SIGNAL_WAIT_S,
    steps,
    state: 'planned',
    createdAt: new Date().toISOString(),
  };
}
