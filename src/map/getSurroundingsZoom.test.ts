import {getSurroundingsZoom} from './getSurroundingsZoom';
import {getMetersPerPoint} from './projection';

const LAT = 37.5;
const LAYOUT = {width: 358, height: 190, canvasSize: 406, pinSize: 38};

function getPinOffsets(distancesM) {
  const metersPerPoint = getMetersPerPoint(
    LAT,
    getSurroundingsZoom(LAT, distancesM, LAYOUT),
  );
  return distancesM.map(distanceM => distanceM / metersPerPoint);
}

test('the third nearest pin just fits the frame', () => {
  expect(getPinOffsets([80, 90, 100, 280])[2]).toBeCloseTo(
    (LAYOUT.height - LAYOUT.pinSize) / 2,
  );
});

test('the nearest pin clears the arrow when the others are far', () => {
  expect(getPinOffsets([35, 140, 150])[0]).toBeGreaterThan(LAYOUT.pinSize);
});

test.each([[[]], [[0]]])('the distances %j give a finite zoom', distancesM => {
  expect(getSurroundingsZoom(LAT, distancesM, LAYOUT)).toBeGreaterThan(16);
});
