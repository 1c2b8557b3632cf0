import {buildTestServer} from '../../../test/server/buildTestServer';

const POSITION = 'lat=37.5&lon=127.03';

test('nearby defaults to 300 m, every category and Korean', async () => {
  const {server, places} = await buildTestServer();
  await server.inject(`/places/nearby?${POSITION}`);
  expect(places.findNearby).toHaveBeenCalledWith({
    position: {lat: 37.5, lon: 127.03},
    category: null,
    radiusM: 300,
    language: 'ko',
  });
});

test.each([
  ['en', 'en'],
  ['en-US,en;q=0.9', 'en'],
  ['ko-KR,en;q=0.8', 'ko'],
  ['fr, en;q=0.5', 'en'],
  ['fr', 'ko'],
])('Accept-Language "%s" selects %s', async (header, expectedLanguage) => {
  const {server, places} = await buildTestServer();
  await server.inject({
    url: `/places/reverse?${POSITION}`,
    headers: {'accept-language': header},
  });
  expect(places.reverseGeocode).toHaveBeenCalledWith(
    expect.anything(),
    expectedLanguage,
  );
});

test('a subnormal coordinate is rounded to 0', async () => {
  const {server, places} = await buildTestServer();
  await server.inject('/places/reverse?lat=5e-324&lon=127');
  expect(places.reverseGeocode).toHaveBeenCalledWith({lat: 0, lon: 127}, 'ko');
});

test('search works without a position', async () => {
  const {server, places} = await buildTestServer();
  await server.inject('/places/search?q=cafe');
  expect(places.search).toHaveBeenCalledWith({
    text: 'cafe',
    position: null,
    language: 'ko',
  });
});

test('the query length limit counts composed Hangul syllables', async () => {
  const {server} = await buildTestServer();
  const response = await server.inject({
    url: '/places/search',
    query: {q: '강'.repeat(100).normalize('NFD')},
  });
  expect(response.statusCode).toBe(200);
});

test.each([
  ['/places/nearby?lon=127', 'lat'],
  ['/places/nearby?lat=&lon=127', 'lat'],
  ['/places/nearby?lat=NaN&lon=127', 'lat'],
  ['/places/nearby?lat=0x25&lon=127', 'lat'],
  ['/places/nearby?lat=91&lon=127', 'lat'],
  ['/places/nearby?lat=37&lon=1e999', 'lon'],
  ['/places/nearby?lat=37&lat=38&lon=127', 'lat'],
  [`/places/nearby?${POSITION}&radius=1001`, 'radius'],
  [`/places/nearby?${POSITION}&radius=0`, 'radius'],
  [`/places/nearby?${POSITION}&category=bar`, 'category'],
  ['/places/search', 'q'],
  ['/places/search?q=a%00b', 'q'],
  ['/places/search?q=a&q=b', 'q'],
  [`/places/search?q=${'a'.repeat(101)}`, 'q'],
  ['/places/search?q=a&lat=37', 'lat'],
  ['/places/reverse?lat=37', 'lon'],
])('%s is refused, naming %s', async (url, parameterName) => {
  const {server} = await buildTestServer();
  const response = await server.inject(url);
  expect(response.statusCode).toBe(400);
  expect(response.json()).toEqual({
    code: 'invalid_request',
    message: expect.stringMatching(`^${parameterName}: `),
  });
});
