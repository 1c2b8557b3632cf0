import fc from 'fast-check';

import {createI18n} from '@/i18n/createI18n';
import {composeMessage} from '@/speech/phrases/composeMessage';
import {
  DEFAULT_SETTINGS,
  type RouteState,
  offsetCoordinates,
} from '@gilnoon/domain';

import {
  EAST,
  type Leg,
  NORTH,
  WEST,
  createCrosswalk,
  createTestPlan,
  createTestRoute,
} from '../../../test/guidance/createTestPlan';
import {getCoordinatesAt} from '../route/routeLine';
import type {GuidanceAction, GuidanceEvent} from './GuidanceEvent';
import type {GuidanceMessage} from './GuidanceMessage';
import {type GuidanceState, createGuidanceState} from './GuidanceState';
import type {Transition} from './Transition';
import {getNextDeadlineMs, reduceGuidance} from './reduceGuidance';

const PLAN = createTestPlan([
  [NORTH, 35],
  [NORTH, 20, createCrosswalk()],
  [EAST, 15],
  [EAST, 20, {hazard: 'stairs'}],
  [NORTH, 25, createCrosswalk({kind: 'side_street', lengthM: 6})],
  [WEST, 6, {pathKind: 'approach'}],
]);

const DETOUR_LEGS: Leg[] = [
  [NORTH, 25],
  [EAST, 60, createCrosswalk()],
];

/** One fix can pass through two of the specification's transitions: offRoute to active to arrived. */
const LEGAL_TRANSITIONS: Record<RouteState, RouteState[]> = {
  planned: ['active', 'ended'],
  active: ['paused', 'offRoute', 'arrived', 'ended'],
  paused: ['active', 'arrived', 'ended'],
  offRoute: ['active', 'paused', 'arrived', 'ended'],
  arrived: ['ended'],
  ended: [],
};

function createWeightedChoice<Value>(weight: number, ...values: Value[]) {
  return {weight, arbitrary: fc.constantFrom(...values)};
}

const inputArbitrary = fc.record({
  type: fc.oneof(
    createWeightedChoice(120, 'fix'),
    createWeightedChoice(
      30,
      'tick',
      'repeat',
      'resume',
      'resume',
      'start',
      'speech_retry',
      'reroute_succeeded',
      'reroute_succeeded',
      'reroute_failed',
    ),
    createWeightedChoice(4, 'pause'),
    createWeightedChoice(1, 'end'),
  ) as fc.Arbitrary<GuidanceAction['type']>,
  elapsedMs: fc.oneof(
    createWeightedChoice(8, 1000),
    createWeightedChoice(1, 0, 11_000),
  ),
  advanceM: fc.integer({min: -3, max: 7}),
  /** `null` keeps the previous error, so that deviations last for several fixes. */
  errorM: fc.oneof(
    createWeightedChoice(8, null),
    createWeightedChoice(1, 0, 0, 12, 45),
  ),
  accuracyM: fc.oneof(
    createWeightedChoice(12, 5),
    createWeightedChoice(1, 28, 2800, Infinity),
  ),
  speedMps: fc.constantFrom(1.2, 1.2, 0, null),
  headingDeg: fc.option(fc.integer({min: 0, max: 359})),
  isForeground: fc.boolean(),
});

interface Outcome extends Transition {
  previous: GuidanceState;
  event: GuidanceEvent;
  messages: GuidanceMessage[];
}

const walkArbitrary = fc
  .array(inputArbitrary, {minLength: 60, maxLength: 120})
  .map(inputs => {
    let conditions = {
      nowMs: 0,
      headingDeg: null as number | null,
      isForeground: true,
      settings: DEFAULT_SETTINGS,
    };
    let state = createGuidanceState(PLAN, conditions);
    let offsetM = 0;
    let errorM = 0;
    return inputs.map((input, index): Outcome => {
      const {headingDeg, isForeground, accuracyM, speedMps} = input;
      conditions = {
        ...conditions,
        nowMs: conditions.nowMs + input.elapsedMs,
        headingDeg,
        isForeground,
      };
      offsetM += input.advanceM;
      errorM = input.errorM ?? errorM;
      const position = offsetCoordinates(
        getCoordinatesAt(state.route.line, offsetM),
        WEST,
        errorM,
      );
      const event = {
        type: index === 0 ? 'start' : input.type,
        conditions,
        fix: {
          ...position,
          accuracyM,
          speedMps,
          courseDeg: headingDeg,
          timestampMs: conditions.nowMs,
        },
        requestId: state.rerouteRequestId,
        route:
          input.type === 'reroute_succeeded' &&
          createTestRoute(DETOUR_LEGS, position),
        code: 'offline',
      } as GuidanceEvent;
      const previous = state;
      const transition = reduceGuidance(previous, event);
      state = transition.state;
      const messages = transition.effects.flatMap(effect =>
        effect.type === 'speak' ? effect.message : [],
      );
      return {...transition, previous, event, messages};
    });
  });

const WALKS = fc.sample(walkArbitrary, {seed: 20270110, numRuns: 150});
const OUTCOMES = WALKS.flat();

test('the random walks reach every state and replace the route', () => {
  const states = new Set(OUTCOMES.map(({state}) => state.routeState));
  expect([...states].sort()).toEqual([
    'active',
    'arrived',
    'ended',
    'offRoute',
    'paused',
  ]);
  expect(OUTCOMES.some(({state}) => state.plan.route !== PLAN.route)).toBe(
    true,
  );
});

test('no transition is illegal', () => {
  const illegal = OUTCOMES.map(({previous, state}) => [
    previous.routeState,
    state.routeState,
  ]).filter(
    ([from, to]) => from !== to && !LEGAL_TRANSITIONS[from].includes(to),
  );
  expect(illegal).toEqual([]);
});

test('only Resume and End leave the paused state', () => {
  const events = OUTCOMES.filter(
    ({previous, state}) =>
      previous.routeState === 'paused' && state.routeState !== 'paused',
  );
  expect(new Set(events.map(({event}) => event.type))).toEqual(
    new Set(['resume', 'end']),
  );
});

test.each<[RouteState, string[]]>([
  ['paused', ['confirm', 'pause_reminder', 'repeat']],
  ['ended', ['confirm']],
])('there is no automatic instruction while %s', (routeState, expected) => {
  const types = OUTCOMES.filter(({state}) => state.routeState === routeState)
    .flatMap(({effects}) => effects)
    .map(effect =>
      effect.type === 'speak' ? effect.message.type : effect.type,
    );
  expect([...new Set(types)].sort()).toEqual(expected);
});

test('no hazard is called twice at one threshold', () => {
  for (const walk of WALKS) {
    const calls = walk
      .flatMap(({messages}) => messages)
      .flatMap(message => (message.type === 'hazard' ? message.calls : []));
    for (const threshold of [30, 10]) {
      const steps = calls
        .filter(({markM}) => markM === threshold)
        .map(({step}) => step);
      expect(new Set(steps).size).toBe(steps.length);
    }
  }
});

test('nothing is requested, vibrated or directed while the location is uncertain', () => {
  const types = OUTCOMES.filter(({state}) => state.isLocationUncertain)
    .flatMap(({effects}) => effects)
    .map(effect =>
      effect.type === 'speak' ? effect.message.type : effect.type,
    );
  expect(
    types.filter(type =>
      /request_route|vibrate|hazard|turn|progress|arrival|^route$/.test(type),
    ),
  ).toEqual([]);
});

test('no event starts two vibrations, because the second would replace the first', () => {
  const counts = OUTCOMES.map(
    ({effects}) => effects.filter(({type}) => type === 'vibrate').length,
  );
  expect(new Set(counts)).toEqual(new Set([0, 1]));
});

test('no deadline is left in the past, so the timer cannot spin', () => {
  const overdue = OUTCOMES.filter(
    ({state, event}) =>
      (getNextDeadlineMs(state) ?? Infinity) <= event.conditions.nowMs,
  );
  expect(overdue).toEqual([]);
});

test.each(['ko', 'en'] as const)(
  'every %s message is complete, even when it plays late, and never says "0 meters" or to cross',
  language => {
    const i18n = createI18n(language);
    const texts = WALKS.slice(0, 50).flatMap(walk =>
      walk.flatMap(({messages, state}, index) =>
        [state, walk[index + 3]?.state]
          .filter(playState => playState?.route === state.route)
          .flatMap(playState =>
            messages.map(
              message => composeMessage(i18n, playState, message) ?? '',
            ),
          ),
      ),
    );
    expect(
      texts.filter(text =>
        /[{}$_]|NaN|undefined|null|\b0 ?(meters|미터)|\bcross\b|safe|건너세요/i.test(
          text,
        ),
      ),
    ).toEqual([]);
  },
);
