import type {GuidanceView} from '@/atoms/guidance';
import type {Instruction} from '@/guidance/Instruction';
import {createFormatters} from '@/i18n/createFormatters';
import {createI18n} from '@/i18n/createI18n';
import type {Step} from '@gilnoon/domain';

import {getSamplePlace} from '../../../dev/standIns/backend/samplePlaces';
import {describeInstruction} from './describeInstruction';

const i18n = createI18n('en');
const context = {
  ...createFormatters(i18n.t),
  i18n,
  t: i18n.getFixedT(null, 'guidance'),
  wording: 'full' as const,
};

const CROSSING = {
  kind: 'marked',
  lengthM: 20,
  hasSignal: null,
  hasAudibleSignal: null,
  endsOnIsland: false,
};

function createStep(fields: object) {
  return {
    index: 1,
    maneuver: 'straight',
    hazard: 'none',
    pathKind: 'sidewalk',
    crossing: null,
    stairs: null,
    ...fields,
  } as Step;
}

function createHazard(step: Step, fields: object = {}): Instruction {
  return {
    kind: 'hazard',
    step,
    side: 'ahead',
    isReached: false,
    hour: 12,
    distanceM: 15,
    ...fields,
  };
}

function getContent(instruction: Instruction) {
  const plan = {place: getSamplePlace('Zelkova Coffee'), entrance: null};
  return describeInstruction(context, {instruction, plan} as GuidanceView, 7);
}

function getCardText(instruction: Instruction) {
  const {title, lines, details} = getContent(instruction);
  return [title, ...lines.map(line => line.text), ...details]
    .filter(Boolean)
    .join(' | ')
    .replaceAll('\u00A0', ' ');
}

const crosswalk = createStep({hazard: 'crosswalk', crossing: CROSSING});

test('an unknown signal is not shown as no signal', () => {
  expect(getCardText(createHazard(crosswalk))).toBe(
    "Crosswalk at | 12 o'clock | 15 m | Signal unknown, 20 m long",
  );
});

test.each([
  [false, 'Silent signal'],
  [null, 'Signal, sound unknown'],
])(
  'a signal with hasAudibleSignal %s reads "%s"',
  (hasAudibleSignal, expectedText) => {
    const crossing = {...CROSSING, hasSignal: true, hasAudibleSignal};

    expect(
      getCardText(createHazard(createStep({hazard: 'crosswalk', crossing}))),
    ).toContain(expectedText);
  },
);

test('a destination within GPS error gets no direction', () => {
  expect(
    getCardText({kind: 'arrived', hour: 6, side: 'behind', distanceM: 1}),
  ).toBe('You have arrived | Right here | Entrance unknown');
});

test('stairs of unknown direction may go down', () => {
  const stairs = {direction: null, stepCount: null, hasHandrail: null};

  expect(
    getCardText(createHazard(createStep({hazard: 'stairs', stairs}))),
  ).toBe("Stairs at | 12 o'clock | 15 m | May go down");
});

test('a crosswalk beside the path is not placed at the walking hour', () => {
  expect(getCardText(createHazard(crosswalk, {side: 'right'}))).toMatch(
    /^Crosswalk \| 12 o'clock \| 15 m \| Then on your right/,
  );
});

test('a turn onto a crosswalk is described, not commanded', () => {
  const nextStep = {...crosswalk, maneuver: 'right' as const};

  expect(getCardText({kind: 'walk', nextStep, hour: 12, distanceM: 50})).toBe(
    "Walk toward | 12 o'clock | 50 m | Then a crosswalk",
  );
});

test('the unmapped last link is not shown as a turn', () => {
  const nextStep = createStep({maneuver: 'left', pathKind: 'approach'});

  expect(
    getContent({kind: 'walk', nextStep, hour: 12, distanceM: 50}).details,
  ).toContain('Then the destination');
});

test('without a heading, a crosswalk beside the path does not direct the walker sideways', () => {
  expect(
    getCardText(createHazard(crosswalk, {hour: null, side: 'left'})),
  ).toMatch(/^Crosswalk \| Ahead \| 15 m \| Then on your left/);
});

test('without a heading, the walker is not sent straight ahead', () => {
  expect(
    getCardText({kind: 'walk', nextStep: crosswalk, hour: null, distanceM: 50}),
  ).toBe(
    'Walk | Along route | 50 m | Heading unavailable, turn slowly | Then a crosswalk',
  );
});

test('without a heading, a reached crosswalk is shown on its side', () => {
  expect(
    getCardText(
      createHazard(crosswalk, {hour: null, side: 'left', isReached: true}),
    ),
  ).toMatch(/^Crosswalk \| Left \| Here/);
});

test.each([
  [3, "Turn right | 3 o'clock | Now | Then walk 40 m"],
  [12, "Walk toward | 12 o'clock | 40 m"],
  [9, "Walk toward | 9 o'clock | 40 m"],
])(
  'a right turn whose new leg lies at hour %i reads "%s"',
  (hour, expectedText) => {
    expect(
      getCardText({kind: 'turn', maneuver: 'right', hour, distanceM: 40}),
    ).toBe(expectedText);
  },
);

test('a turn across a side street is shown with its side', () => {
  const nextStep = createStep({
    maneuver: 'left',
    crossing: {...CROSSING, kind: 'side_street'},
  });

  expect(
    getContent({kind: 'walk', nextStep, hour: 12, distanceM: 50}).details,
  ).toContain('Then the route turns left, at a side street');
});

test('stairs without a handrail say so', () => {
  const stairs = {direction: 'up', stepCount: null, hasHandrail: false};

  expect(
    getCardText(createHazard(createStep({hazard: 'stairs', stairs}))),
  ).toMatch(/Going up, no handrail$/);
});

test('the dial does not point at a place without an entrance', () => {
  expect(
    getContent({
      kind: 'near_destination',
      hour: 3,
      side: 'right',
      distanceM: 15,
    }).dialHour,
  ).toBeUndefined();
});

test('off route without a walked track gives no direction', () => {
  const reroute = {phase: 'waiting', requestAtMs: 0} as const;

  expect(getCardText({kind: 'off_route', wayBack: null, reroute})).toBe(
    'Off route | Rerouting | New route in 7 seconds',
  );
});
