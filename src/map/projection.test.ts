import {pointToTileFraction} from '@mapbox/tilebelt';

import {offsetCoordinates} from '@gilnoon/domain';

import {
  dropOverlapping,
  fitCamera,
  MAX_ZOOM,
  projectPosition,
} from './projection';

const CENTER = {lat: 37.498, lon: 127.028};
const TILE_SIZE = 512;

test.each([
  [17, 90],
  [15, 400],
  [12, 3000],
])(
  'at zoom %d, a pin %d m away is within 0.1 pt of its Web Mercator position',
  (zoom, distanceM) => {
    const position = offsetCoordinates(CENTER, 50, distanceM);
    const [centerX, centerY] = pointToTileFraction(
      CENTER.lon,
      CENTER.lat,
      zoom,
    );
    const [tileX, tileY] = pointToTileFraction(
      position.lon,
      position.lat,
      zoom,
    );

    const {x, y} = projectPosition({center: CENTER, zoom}, position);

    expect(
      Math.hypot(
        x - (tileX - centerX) * TILE_SIZE,
        y - (tileY - centerY) * TILE_SIZE,
      ),
    ).toBeLessThan(0.1);
  },
);

describe('fitCamera', () => {
  const SIZE = {width: 300, height: 100};
  const EAST_END = offsetCoordinates(CENTER, 90, 600);

  test('a line across the screen spans the width', () => {
    const camera = fitCamera([CENTER, EAST_END], 0, SIZE);

    expect(projectPosition(camera, CENTER).x).toBeCloseTo(-150, 0);
    expect(projectPosition(camera, EAST_END).x).toBeCloseTo(150, 0);
  });

  test('the same line turned up spans the height', () => {
    const camera = fitCamera([CENTER, EAST_END], 90, SIZE);

    expect(projectPosition(camera, CENTER).x).toBeCloseTo(-50, 0);
    expect(projectPosition(camera, EAST_END).x).toBeCloseTo(50, 0);
  });

  test('coincident positions give the maximum zoom', () => {
    expect(fitCamera([CENTER, CENTER], 0, SIZE).zoom).toBe(MAX_ZOOM);
  });
});

test('dropOverlapping keeps the earlier of two overlapping items', () => {
  const items = [0, 20, 45].map(x => ({point: {x, y: 0}}));

  expect(dropOverlapping(items, 38)).toEqual([items[0], items[2]]);
});
