import {buildTestServer} from '../../../test/server/buildTestServer';

const NEARBY_URL = '/places/nearby?lat=37.5&lon=127.03';

test.each([
  ['/missing', 404, 'not_found'],
  ['/places/%E0%A4%A', 400, 'invalid_request'],
])('%s gets %d %s', async (url, expectedStatus, expectedCode) => {
  const {server} = await buildTestServer();
  const response = await server.inject(url);
  expect([response.statusCode, response.json().code]).toEqual([
    expectedStatus,
    expectedCode,
  ]);
});

test.each([
  NEARBY_URL,
  '/places/search?q=a',
  '/places/reverse?lat=99',
  '/missing?lat=37.5',
])('the response to %s is not cacheable', async url => {
  const {server} = await buildTestServer();
  expect((await server.inject(url)).headers['cache-control']).toBe('no-store');
});

test('health is 503 while the database does not answer', async () => {
  const {server} = await buildTestServer({
    pingDatabase: () => Promise.reject(new Error('connection refused')),
  });
  const response = await server.inject('/health');
  expect([response.statusCode, response.json().code]).toEqual([
    503,
    'unavailable',
  ]);
});

describe('with a limit of one request per minute', () => {
  async function sendTwoRequests(remoteAddress, forwardedAddresses) {
    const {server} = await buildTestServer({rateLimitPerMinute: 1});
    const sendRequest = forwardedAddress =>
      server.inject({
        url: NEARBY_URL,
        remoteAddress,
        headers: {'x-forwarded-for': forwardedAddress},
      });
    await sendRequest(forwardedAddresses[0]);
    return sendRequest(forwardedAddresses[1]);
  }

  test('the second request is rate_limited, with Retry-After', async () => {
    const response = await sendTwoRequests('127.0.0.1', [
      '203.0.113.1',
      '203.0.113.1',
    ]);
    expect([response.statusCode, response.json().code]).toEqual([
      429,
      'rate_limited',
    ]);
    expect(response.headers['retry-after']).toBe('60');
  });

  test('clients behind a private proxy are counted separately', async () => {
    const response = await sendTwoRequests('10.0.0.2', [
      '203.0.113.1',
      '203.0.113.2',
    ]);
    expect(response.statusCode).toBe(200);
  });

  test('X-Forwarded-For from a public address is ignored', async () => {
    const response = await sendTwoRequests('198.51.100.7', [
      '203.0.113.1',
      '203.0.113.2',
    ]);
    expect(response.statusCode).toBe(429);
  });
});
