import type {Crossing, Language, Maneuver, PathKind} from '@gilnoon/domain';

import type {Side} from '../Graph';

export type Turn = Exclude<Maneuver, 'arrive'>;

/** Each phrase is one sentence, without its full stop. */
export interface StepPhrases {
  start: string;
  arrive: string;
  arriveBesideRoadway: string;
  turns: Record<Turn, string>;
  /** Says where a feature lies. Never a command: the walker decides when to cross. */
  locate(feature: string, turn: Turn): string;
  crossings: Record<Crossing['kind'], string>;
  stairs(isEscalator: boolean, direction: 'up' | 'down' | null): string;
  elevator: string;
  ramp: string;
  crossingLength(roadName: string | null, meters: number): string;
  audibleSignal: string;
  signal: string;
  noSignal: string;
  unknownSignal: string;
  vehicleWarning: string;
  tactilePaving: string;
  island: string;
  unknownStairDirection: string;
  stepCount(count: number): string;
  handrail: string;
  noHandrail: string;
  paths: Record<Exclude<PathKind, 'approach'>, (name: string | null) => string>;
  follow(path: string): string;
  followAfterCrossing(path: string): string;
  firstApproach: string;
  finalApproach(turn: Turn): string;
  roadSide: Record<Side, string>;
  noGps: string;
}

const KOREAN_LOCATIONS: Record<Turn, string> = {
  straight: '앞에',
  left: '왼쪽에',
  right: '오른쪽에',
  slight_left: '왼쪽 앞에',
  slight_right: '오른쪽 앞에',
  uturn: '뒤쪽에',
};

const KOREAN: StepPhrases = {
  start: '출발합니다',
  arrive: '목적지에 도착합니다',
  arriveBesideRoadway:
    '목적지가 지도상 차도 안에 있어, 가장 가까운 보도에서 안내를 마칩니다',
  turns: {
    straight: '계속 직진하세요',
    left: '왼쪽으로 도세요',
    right: '오른쪽으로 도세요',
    slight_left: '왼쪽으로 조금 도세요',
    slight_right: '오른쪽으로 조금 도세요',
    uturn: '뒤로 도세요',
  },
  locate: (feature, turn) => `${KOREAN_LOCATIONS[turn]} ${feature}`,
  crossings: {
    marked: '횡단보도',
    unmarked: '횡단보도 없는 찻길',
    side_street: '골목 입구',
  },
  stairs: (isEscalator, direction) =>
    `${direction ? {up: '올라가는 ', down: '내려가는 '}[direction] : ''}${isEscalator ? '에스컬레이터' : '계단'}`,
  elevator: '엘리베이터',
  ramp: '경사로',
  crossingLength: (roadName, meters) =>
    `${roadName ? `${roadName}, ` : ''}길이 ${meters}미터`,
  audibleSignal: '음향신호기 있음',
  signal: '신호등 있음',
  noSignal: '신호등 없음',
  unknownSignal: '신호등 정보 없음',
  vehicleWarning: '차량 주의',
  tactilePaving: '점자블록 있음',
  island: '교통섬에서 끝나고, 찻길이 한 번 더 나옵니다',
  unknownStairDirection: '내려갈 수도 있습니다',
  stepCount: count => `${count}단`,
  handrail: '손잡이 있음',
  noHandrail: '손잡이 없음',
  paths: {
    sidewalk: name => (name ? `${name} 보도` : '보도'),
    inferred_sidewalk: name => (name ? `${name} 보도(추정)` : '보도(추정)'),
    shared_street: name =>
      name ? `차가 함께 다니는 ${name}` : '차가 함께 다니는 길',
    footway: name => name ?? '보행로',
    underground: () => '지하 통로',
  },
  follow: path => `${path}입니다`,
  followAfterCrossing: path => `건너편은 ${path}입니다`,
  firstApproach: '가까운 길까지는 지도에 없는 구간입니다',
  finalApproach: turn =>
    `목적지는 ${KOREAN_LOCATIONS[turn]} 있습니다. 여기부터는 지도에 없는 구간입니다`,
  roadSide: {left: '차도는 왼쪽입니다', right: '차도는 오른쪽입니다'},
  noGps: '지하에서는 위치를 확인할 수 없습니다',
};

const ENGLISH_LOCATIONS: Record<Turn, string> = {
  straight: 'ahead',
  left: 'on your left',
  right: 'on your right',
  slight_left: 'ahead on your left',
  slight_right: 'ahead on your right',
  uturn: 'behind you',
};

const ENGLISH: StepPhrases = {
  start: 'Start',
  arrive: 'Arrive at the destination',
  arriveBesideRoadway:
    'The map puts the destination in the roadway, so the route ends on the nearest sidewalk',
  turns: {
    straight: 'Continue straight',
    left: 'Turn left',
    right: 'Turn right',
    slight_left: 'Bear left',
    slight_right: 'Bear right',
    uturn: 'Turn around',
  },
  locate: (feature, turn) => `${feature} ${ENGLISH_LOCATIONS[turn]}`,
  crossings: {
    marked: 'Crosswalk',
    unmarked: 'Road with no crosswalk',
    side_street: 'Side street',
  },
  stairs: (isEscalator, direction) =>
    `${isEscalator ? 'Escalator' : 'Stairs'}${direction ? ` ${direction}` : ''}`,
  elevator: 'Elevator',
  ramp: 'Ramp',
  crossingLength: (roadName, meters) =>
    `${roadName ? `${roadName}, ` : ''}${meters} meters across`,
  audibleSignal: 'Audible signal',
  signal: 'Traffic signal',
  noSignal: 'No signal',
  unknownSignal: 'Signal unknown',
  vehicleWarning: 'Watch for vehicles',
  tactilePaving: 'Tactile paving',
  island: 'It ends on a traffic island, and another crossing follows',
  unknownStairDirection: 'May go down',
  stepCount: count => (count === 1 ? '1 step' : `${count} steps`),
  handrail: 'Handrail',
  noHandrail: 'No handrail',
  paths: {
    sidewalk: name => (name ? `the sidewalk of ${name}` : 'the sidewalk'),
    inferred_sidewalk: name =>
      name ? `the presumed sidewalk of ${name}` : 'the presumed sidewalk',
    shared_street: name => `${name ?? 'the street'}, shared with vehicles`,
    footway: name => name ?? 'the footpath',
    underground: () => 'the underground passage',
  },
  follow: path => `Follow ${path}`,
  followAfterCrossing: path => `On the far side, the route follows ${path}`,
  firstApproach: 'The way to the nearest path is not mapped',
  finalApproach: turn =>
    `The destination is ${ENGLISH_LOCATIONS[turn]}. The way from here is not mapped`,
  roadSide: {
    left: 'Traffic is on your left',
    right: 'Traffic is on your right',
  },
  noGps: 'There is no GPS underground',
};

export const STEP_PHRASES: Record<Language, StepPhrases> = {
  ko: KOREAN,
  en: ENGLISH,
};
