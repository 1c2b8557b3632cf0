import '../fakes/fakeNetwork';

import {fireEvent, screen} from '@testing-library/react-native';

import {createBackendApi} from '@/api/createBackendApi';

import {createSampleBackend} from '../../dev/standIns/backend/createSampleBackend';
import {createFakePhone} from '../fakes/createFakePhone';
import {
  COMMON_FAULTS,
  SERVER_URL,
  interceptRequests,
  respondWithJson,
} from '../fakes/fakeNetwork';
import {advanceTime, pressControl, renderApp} from '../renderApp';

const SAVED_NAME = 'Grandmother';
/** Long enough for a confirmation and the announcement after it. */
const SPEECH_DURATION_MS = 6000;

const sampleBackend = createSampleBackend('en');

async function serveSampleMap(request): Promise<void> {
  const {pathname, searchParams} = new URL(request.url);
  const {lat, lon, category, radius, q} = Object.fromEntries(searchParams);
  const position = {lat: Number(lat), lon: Number(lon)};
  const body = await {
    '/places/nearby': () =>
      sampleBackend.fetchNearbyPlaces({
        position,
        category,
        radiusM: Number(radius),
      }),
    '/places/search': () => sampleBackend.searchPlaces({text: q, position}),
    '/places/reverse': () => sampleBackend.reverseGeocode(position),
    '/routes': () => sampleBackend.fetchRoute(JSON.parse(request.body)),
  }[pathname]();
  respondWithJson(200, body)(request);
}

/** Renders the app with the HTTP client of the phone. */
function renderWithHttpClient() {
  const {clock} = createFakePhone().services;
  return renderApp({
    settings: {mapVisible: false},
    backend: createBackendApi({baseUrl: SERVER_URL, language: 'en', clock}),
  });
}

async function searchFor(text: string): Promise<void> {
  await pressControl('Search');
  fireEvent.changeText(screen.getByLabelText('Search for a place'), text);
  await advanceTime(1000);
}

test.each(COMMON_FAULTS)(
  '%s is spoken as a failure on every screen',
  async (_, handleRequest, code) => {
    interceptRequests(handleRequest);
    const {log} = await renderWithHttpClient();
    const expectSpeech = async (text: string) => {
      await advanceTime(SPEECH_DURATION_MS);
      expect(log.getTexts('speech').at(-1)).toContain(text);
    };

    await expectSpeech('Facilities unavailable');
    await pressControl('Where am I');
    await expectSpeech('Cannot look up where you are');
    await searchFor('library');
    await expectSpeech('Search unavailable');

    interceptRequests(request =>
      request.method === 'POST'
        ? handleRequest(request)
        : serveSampleMap(request),
    );
    await pressControl('Try again');
    await pressControl(/^Gangnam Library,/);
    await pressControl('Go here');
    await expectSpeech(
      code === 'offline'
        ? 'Route unavailable offline'
        : 'Route unavailable right now',
    );
  },
);

describe('over a whole walk to a saved place', () => {
  const otherClients = {fetch: jest.fn(), WebSocket: jest.fn()};
  let requests;

  beforeAll(async () => {
    Object.assign(global, otherClients);
    requests = interceptRequests(serveSampleMap);
    const app = await renderWithHttpClient();
    await pressControl('Where am I');
    await searchFor('library');
    await pressControl(/^Gangnam Library,/);
    await pressControl('Save');
    await pressControl('Back');
    await pressControl('Saved');
    await pressControl(/^Gangnam Library,/);
    fireEvent.changeText(screen.getByLabelText('Name'), SAVED_NAME);
    await pressControl('Save name');
    await pressControl(`Go to ${SAVED_NAME}`);
    await advanceTime(1000);
    await pressControl('Start');
    await app.walkRoute(20);
    await app.leaveRoute(35);
    await advanceTime(12_000);
    await app.walkRoute();
    await advanceTime(20_000);
    screen.getByLabelText('Repeat the arrival message');
  }, 120_000);

  function listDistinct(describeRequest): string[] {
    return [...new Set<string>(requests.map(describeRequest))].sort();
  }

  test('only the own server is contacted', () => {
    expect(listDistinct(({url}) => new URL(url).origin)).toEqual([SERVER_URL]);
    expect(otherClients.fetch).not.toHaveBeenCalled();
    expect(otherClients.WebSocket).not.toHaveBeenCalled();
  });

  test('URLs hold only coordinates, a category and the typed text', () => {
    expect(
      listDistinct(({url}) =>
        url.replace(SERVER_URL, '').replace(/=[\d.]+/g, '=N'),
      ),
    ).toEqual([
      '/places/nearby?lat=N&lon=N&category=cafe&radius=N',
      '/places/reverse?lat=N&lon=N',
      '/places/search?q=library&lat=N&lon=N',
      '/routes',
    ]);
  });

  test('the route and the reroute send only coordinates and an entrance id', () => {
    const coordinates = {lat: expect.any(Number), lon: expect.any(Number)};
    const expectedBody = {
      start: coordinates,
      destination: coordinates,
      entranceId: expect.stringMatching(/^[a-z]+\/\d+/),
    };
    expect(
      requests.filter(({body}) => body).map(({body}) => JSON.parse(body)),
    ).toEqual([expectedBody, expectedBody]);
  });

  test('no header or cookie can identify the phone', () => {
    const headers = {
      accept: 'application/json, text/plain, */*',
      'accept-language': 'en',
    };
    for (const {requestHeaders, withCredentials, body} of requests) {
      expect(withCredentials).toBe(false);
      expect(requestHeaders.getHash()).toEqual(
        body ? {...headers, 'content-type': 'application/json'} : headers,
      );
    }
  });
});
