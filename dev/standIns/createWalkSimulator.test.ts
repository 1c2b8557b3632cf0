import {getDistanceM, offsetCoordinates} from '@gilnoon/domain';

import {createVirtualClock} from '../preview/phone/createVirtualClock';
import {createWalkSimulator} from './createWalkSimulator';
import {createPhoneState} from './phoneState';

const START = {lat: 37.5, lon: 127};
const CORNER = offsetCoordinates(START, 0, 12);
const END = offsetCoordinates(CORNER, 90, 24);
const POLYLINE = [START, CORNER, END];

function createWalker() {
  const clock = createVirtualClock(0);
  const state = createPhoneState({position: START});
  return {clock, state, walker: createWalkSimulator(state, clock)};
}

test('follows a corner at 1.2 m/s and faces along the polyline', async () => {
  const {clock, state, walker} = createWalker();
  walker.followPolyline(POLYLINE);
  await clock.advance(15_000);
  expect(getDistanceM(CORNER, state.get().position)).toBeCloseTo(6);
  expect(state.get().headingDeg).toBeCloseTo(90);
});

test('stands still at the end of the polyline', async () => {
  const {clock, state, walker} = createWalker();
  walker.followPolyline(POLYLINE);
  await clock.advance(60_000);
  expect(state.get()).toMatchObject({
    position: END,
    speedMps: 0,
    courseDeg: null,
  });
});

test('leaves on the side that is away from the rest of the polyline', async () => {
  const {clock, state, walker} = createWalker();
  walker.leavePolyline(POLYLINE, 30);
  await clock.advance(60_000);
  expect(
    getDistanceM(state.get().position, offsetCoordinates(START, 270, 30)),
  ).toBeCloseTo(0);
});
