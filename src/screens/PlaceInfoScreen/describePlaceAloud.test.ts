import {createI18n} from '@/i18n/createI18n';

import {SAMPLE_POSITIONS} from '../../../dev/sampleMap';
import {getSamplePlace} from '../../../dev/standIns/backend/samplePlaces';
import {describePlaceAloud} from './describePlaceAloud';

const i18n = createI18n('en');
const STOP = getSamplePlace('Saesol-ro Entrance');

test('reads the median, the building, the floor and the hours', () => {
  const place = {
    ...STOP,
    isInRoadMedian: true,
    buildingName: 'Hanbit Tower',
    floor: 2,
    openingHours: 'Mo-Fr 09:00-18:00; Su off',
  };
  expect(describePlaceAloud(i18n, place, [], '40 meters')).toEqual([
    'Saesol-ro Entrance, Bus stop, 40 meters',
    'This stop is in the middle of the road, between the lanes.',
    'Building and floor: Hanbit Tower, Floor 2',
    'Opening hours: Monday to Friday 9:00 to 18:00, Sunday closed',
    'Entrance unknown',
  ]);
});

test('says when the place is outside the service areas', () => {
  const place = {...STOP, ...SAMPLE_POSITIONS.busan};
  expect(describePlaceAloud(i18n, place, [], '')).toContain(
    'Outside the service areas',
  );
});
