import {type MockXhrRequest, newMockXhr} from 'mock-xmlhttprequest';

const FakeXmlHttpRequest = newMockXhr();
// axios looks for XMLHttpRequest when it is loaded, so a test imports this module first.
global.XMLHttpRequest = FakeXmlHttpRequest;

export type RequestHandler = (request: MockXhrRequest) => void;

export const SERVER_URL = 'https://gilnoon.test';

/** Passes every XMLHttpRequest to `handleRequest`, and returns the list in which they are recorded. */
export function interceptRequests(
  handleRequest: RequestHandler,
): MockXhrRequest[] {
  const requests: MockXhrRequest[] = [];
  FakeXmlHttpRequest.onSend = request => {
    requests.push(request);
    handleRequest(request);
  };
  return requests;
}

export function respondWithJson(status: number, body: unknown): RequestHandler {
  return request =>
    request.respond(
      status,
      {'Content-Type': 'application/json'},
      JSON.stringify(body),
    );
}

function respondWithHtml(status: number): RequestHandler {
  return request =>
    request.respond(
      status,
      {'Content-Type': 'text/html'},
      '<html><body>Sign in to use this network</body></html>',
    );
}

/** `code` is the error code to which the client must map the fault. */
type NetworkFault = [name: string, handleRequest: RequestHandler, code: string];

export const COMMON_FAULTS: NetworkFault[] = [
  ["a captive portal's page", respondWithHtml(200), 'offline'],
  [
    'truncated JSON',
    request => request.respond(200, null, '[{"id":"node/1","na'),
    'offline',
  ],
  [
    "the server's 429",
    respondWithJson(429, {code: 'rate_limited', message: 'Too many requests.'}),
    'rate_limited',
  ],
  ['a 500', respondWithJson(500, {error: 'Internal error'}), 'unavailable'],
];

export const ALL_FAULTS: NetworkFault[] = [
  ...COMMON_FAULTS,
  ['a network error', request => request.setNetworkError(), 'offline'],
  ["a captive portal's 403", respondWithHtml(403), 'offline'],
  ["a captive portal's 511", respondWithHtml(511), 'offline'],
  ['JSON of the wrong shape', respondWithJson(200, [{id: 1}]), 'offline'],
  ["a proxy's 429", respondWithHtml(429), 'rate_limited'],
  ["a proxy's 502", respondWithHtml(502), 'unavailable'],
];
