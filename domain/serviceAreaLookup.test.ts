import {offsetCoordinates} from './geodesy';
import {serviceAreaSchema} from './serviceArea';
import {SERVICE_AREAS} from './serviceAreaList';
import {findServiceArea} from './serviceAreaLookup';

const GANGNAM = {lat: 37.49799, lon: 127.027912};

test('there are 20 valid areas with distinct ids', () => {
  const ids = SERVICE_AREAS.map(area => serviceAreaSchema.parse(area).id);
  expect(new Set(ids).size).toBe(20);
});

test.each(SERVICE_AREAS)(
  'the center of $id resolves to it, also where areas overlap',
  area => {
    expect(findServiceArea(area.center)).toBe(area);
  },
);

test('a station area includes a position 995 m from the station', () => {
  expect(findServiceArea(offsetCoordinates(GANGNAM, 42, 995))?.id).toBe(
    'gangnam',
  );
});

test('a station area excludes a position 1,005 m from the station', () => {
  expect(findServiceArea(offsetCoordinates(GANGNAM, 42, 1005))).toBeNull();
});

test('Busan is outside every area', () => {
  expect(findServiceArea({lat: 35.1152, lon: 129.0415})).toBeNull();
});
