import {
  getBearingDeg,
  getDistanceM,
  placeSchema,
  routeSchema,
} from '@gilnoon/domain';

import {SAMPLE_POSITIONS} from '../../sampleMap';
import {createSampleBackend} from './createSampleBackend';
import {getSamplePlace, listSamplePlaces} from './samplePlaces';

const backend = createSampleBackend('en');

function fetchRouteTo(name, start = SAMPLE_POSITIONS.gangnam) {
  const place = getSamplePlace(name);
  return backend.fetchRoute({
    start,
    destination: place.entrances[0] ?? place,
    entranceId: null,
  });
}

test('every sample place satisfies the schema of the API', () => {
  const places = listSamplePlaces('ko');
  expect(placeSchema.array().parse(places)).toEqual(places);
});

test('the nearest toilet lies 40 m due east of the default position', async () => {
  const position = SAMPLE_POSITIONS.gangnam;
  const [toilet] = await backend.fetchNearbyPlaces({
    position,
    category: 'toilet',
    radiusM: 300,
  });
  expect(getDistanceM(position, toilet)).toBeCloseTo(40, 1);
  expect(getBearingDeg(position, toilet)).toBeCloseTo(90, 1);
});

test('search matches a substring of the name in either language', async () => {
  const places = await backend.searchPlaces({text: '남도서', position: null});
  expect(places.map(({name}) => name)).toEqual(['Gangnam Library']);
});

test('the route to Sky Garden has all four hazards', async () => {
  const {steps} = routeSchema.parse(await fetchRouteTo('Sky Garden'));
  expect(
    steps.map(({hazard}) => hazard).filter(hazard => hazard !== 'none'),
  ).toEqual(['crosswalk', 'ramp', 'stairs', 'elevator']);
});

test('a route has the length of its polyline', async () => {
  const {polyline, distanceM} = await fetchRouteTo(
    'Sinchon Welfare Center',
    SAMPLE_POSITIONS.sinchon,
  );
  const lengthM = polyline
    .slice(1)
    .reduce(
      (sumM, point, index) => sumM + getDistanceM(polyline[index], point),
      0,
    );
  expect(distanceM).toBeCloseTo(lengthM);
  expect(distanceM).toBeCloseTo(404, 0);
});

test.each([
  ['outside_service_area', 'Wave Coffee'],
  ['no_route', 'Sinchon Welfare Center'],
])('a route is refused with %s', async (code, name) => {
  await expect(fetchRouteTo(name)).rejects.toMatchObject({code});
});
