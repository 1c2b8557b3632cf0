import '../../test/fakes/fakeNetwork';

import {getSamplePlace} from '../../dev/standIns/backend/samplePlaces';
import {createFakePhone} from '../../test/fakes/createFakePhone';
import {
  ALL_FAULTS,
  SERVER_URL,
  interceptRequests,
  respondWithJson,
} from '../../test/fakes/fakeNetwork';
import {createBackendApi} from './createBackendApi';

const POSITION = {lat: 37.5, lon: 127.03};
const NEARBY_QUERY = {position: POSITION, category: 'cafe', radiusM: 300};
const ROUTE_REQUEST = {
  start: POSITION,
  destination: POSITION,
  entranceId: null,
};

const api = createBackendApi({
  baseUrl: SERVER_URL,
  language: 'ko',
  clock: createFakePhone().services.clock,
});

beforeEach(() => jest.useFakeTimers());

test('returns the places of a valid reply', async () => {
  const places = [getSamplePlace('Gangnam Library')];
  interceptRequests(respondWithJson(200, places));
  expect(await api.fetchNearbyPlaces(NEARBY_QUERY)).toEqual(places);
});

test('ignores a field that a later server adds', async () => {
  const place = getSamplePlace('Gangnam Library');
  interceptRequests(respondWithJson(200, [{...place, phone: '02-000-0000'}]));
  expect(await api.fetchNearbyPlaces(NEARBY_QUERY)).toEqual([place]);
});

test('asks for names in the language of the app', async () => {
  const requests = interceptRequests(respondWithJson(200, []));
  await api.fetchNearbyPlaces(NEARBY_QUERY);
  expect(requests[0].requestHeaders.getHeader('Accept-Language')).toBe('ko');
});

test('sends search text as text, and no position if there is none', async () => {
  const text = '강남 100% & a+b=#?';
  const requests = interceptRequests(respondWithJson(200, []));
  await api.searchPlaces({text, position: null});
  expect([...new URL(requests[0].url).searchParams]).toEqual([['q', text]]);
});

test('sends only the coordinates of a named place', async () => {
  const requests = interceptRequests(request => request.setNetworkError());
  const home = {...POSITION, name: 'Home', label: 'Home'};
  await Promise.allSettled([
    api.fetchRoute({start: home, destination: home, entranceId: null}),
  ]);
  expect(JSON.parse(requests[0].body)).toEqual(ROUTE_REQUEST);
});

test("rejects with the code of the server's refusal", async () => {
  interceptRequests(
    respondWithJson(422, {code: 'outside_service_area', message: 'Outside.'}),
  );
  await expect(api.fetchRoute(ROUTE_REQUEST)).rejects.toMatchObject({
    name: 'BackendError',
    code: 'outside_service_area',
  });
});

test.each(ALL_FAULTS)('maps %s to its code', async (_, handler, code) => {
  interceptRequests(handler);
  await expect(api.fetchNearbyPlaces(NEARBY_QUERY)).rejects.toMatchObject({
    name: 'BackendError',
    code,
  });
});

test.each([
  ['nearby', 6000, () => api.fetchNearbyPlaces(NEARBY_QUERY)],
  ['search', 6000, () => api.searchPlaces({text: 'a', position: null})],
  ['reverse', 6000, () => api.reverseGeocode(POSITION)],
  ['route', 10_000, () => api.fetchRoute(ROUTE_REQUEST)],
])('a %s request times out after %i ms', async (_, timeoutMs, sendRequest) => {
  interceptRequests(() => {});
  const onRejected = jest.fn();
  sendRequest().catch(onRejected);

  await jest.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(
    expect.objectContaining({code: 'offline'}),
  );
});

test('an aborted request rejects as canceled and leaves no timer', async () => {
  const controller = new AbortController();
  interceptRequests(() => controller.abort());
  await expect(
    api.fetchNearbyPlaces(NEARBY_QUERY, controller.signal),
  ).rejects.toMatchObject({code: 'canceled'});
  expect(jest.getTimerCount()).toBe(0);
});
