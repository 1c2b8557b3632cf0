import {offsetCoordinates, SERVICE_AREAS} from '@gilnoon/domain';

import {chooseBestEntrance, chooseStartEntrance} from './chooseEntrance';

const ORIGIN = SERVICE_AREAS.find(area => area.id === 'gangnam').center;

function getPosition(eastM) {
  return offsetCoordinates(ORIGIN, 90, eastM);
}

function createPlace(...entrances) {
  return {
    entrances: entrances.map(({eastM, ...fields}) => ({
      kind: 'subway_exit',
      stepFree: null,
      ...getPosition(eastM),
      ...fields,
    })),
  };
}

describe('chooseBestEntrance', () => {
  test.each([
    ['the nearest of equal exits', {eastM: 300}, {eastM: 200}],
    [
      'the main entrance over a slightly nearer side door',
      {eastM: 200, kind: 'door'},
      {eastM: 240, kind: 'main'},
    ],
    [
      'a side door over a much farther main entrance',
      {eastM: 600, kind: 'main'},
      {eastM: 200, kind: 'door'},
    ],
    [
      'a step-free entrance over a slightly nearer one with steps',
      {eastM: 200, stepFree: false},
      {eastM: 240, stepFree: true},
    ],
    [
      'an entrance inside the service area',
      {eastM: 1010, kind: 'main', stepFree: true},
      {eastM: 990, kind: 'door'},
    ],
  ])('prefers %s', (_, worse, better) => {
    const place = createPlace(worse, better);

    expect(chooseBestEntrance(place, ORIGIN)).toBe(place.entrances[1]);
  });

  test('returns null for a place without entrances', () => {
    expect(chooseBestEntrance(createPlace(), ORIGIN)).toBeNull();
  });
});

describe('chooseStartEntrance', () => {
  const station = createPlace({eastM: 0}, {eastM: 200});
  const destination = getPosition(500);

  test('is the exit at which the walker stands', () => {
    expect(chooseStartEntrance(station, destination, getPosition(10))).toBe(
      station.entrances[0],
    );
  });

  test('is the exit toward the destination when the walker is elsewhere', () => {
    expect(chooseStartEntrance(station, destination, getPosition(-400))).toBe(
      station.entrances[1],
    );
  });
});
