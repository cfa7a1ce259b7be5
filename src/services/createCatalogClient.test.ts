import { once } from 'node:events';
import { createServer } from 'node:http';

import catalogFile from '../../catalog/catalog.json';
import { createCatalogClient } from './createCatalogClient';

const CURRENT_VERSION = 4;
const MAX_RESPONSE_BYTES = 5 * 1024 * 1024;
const newerCatalog = { ...catalogFile, catalogVersion: 5 };

let server;

function sendJson(value) {
  return (response) => response.end(JSON.stringify(value));
}

function padCatalog(sizeBytes) {
  const json = JSON.stringify(newerCatalog);
  return json + ' '.repeat(sizeBytes - Buffer.byteLength(json));
}

async function startServer(routeOverrides = {}) {
  const routes = {
    '/v1/version.json': sendJson({ catalogVersion: 5 }),
    '/v1/catalog.json': sendJson(newerCatalog),
    ...routeOverrides,
  };
  const requests = [];
  server = createServer((request, response) => {
    requests.push(request);
    routes[request.url](response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { baseUrl: `http://127.0.0.1:${server.address().port}/v1`, requests };
}

function fetchNewerCatalog(baseUrl) {
  return createCatalogClient(baseUrl).fetchNewerCatalog(CURRENT_VERSION);
}

afterEach(() => {
  jest.useRealTimers();
  server?.closeAllConnections();
  server?.close();
});

test('resolves a newer catalog', async () => {
  const { baseUrl } = await startServer();

  expect(await fetchNewerCatalog(baseUrl)).toEqual(newerCatalog);
});

test('accepts a baseUrl with a trailing slash', async () => {
  const { baseUrl } = await startServer();

  expect(await fetchNewerCatalog(`${baseUrl}/`)).toEqual(newerCatalog);
});

test('bypasses the HTTP cache for version.json', async () => {
  const { baseUrl, requests } = await startServer();

  await fetchNewerCatalog(baseUrl);

  expect(requests[0].headers['cache-control']).toBe('no-cache');
});

test('makes no request when baseUrl is null', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  expect(await fetchNewerCatalog(null)).toBeNull();
  expect(fetchSpy).not.toHaveBeenCalled();
  fetchSpy.mockRestore();
});

test.each([3, 4, '5'])('skips catalog.json when version.json holds %p', async (catalogVersion) => {
  const { baseUrl, requests } = await startServer({
    '/v1/version.json': sendJson({ catalogVersion }),
  });

  expect(await fetchNewerCatalog(baseUrl)).toBeNull();
  expect(requests.map(({ url }) => url)).toEqual(['/v1/version.json']);
});

test.each(
  Object.entries({
    'has status 500': (response) => sendJson(newerCatalog)(response.writeHead(500)),
    'is not JSON': (response) => response.end('<html></html>'),
    'fails the schema': sendJson({ ...newerCatalog, plans: [] }),
    'is older than version.json announced': sendJson({ ...newerCatalog, catalogVersion: 4 }),
    'is truncated by a closed connection': (response) => {
      response.writeHead(200, { 'Content-Length': 1000 });
      response.write('{"catalogVersion":5', () => response.destroy());
    },
    'declares more than 5 MB': (response) => response.end(padCatalog(MAX_RESPONSE_BYTES + 1)),
    'exceeds 5 MB without Content-Length': (response) => {
      response.write(padCatalog(MAX_RESPONSE_BYTES + 1));
      response.end();
    },
  }),
)('resolves null when catalog.json %s', async (_description, sendCatalog) => {
  const { baseUrl } = await startServer({ '/v1/catalog.json': sendCatalog });

  expect(await fetchNewerCatalog(baseUrl)).toBeNull();
});

test('accepts a catalog of exactly 5 MB', async () => {
  const { baseUrl } = await startServer({
    '/v1/catalog.json': (response) => response.end(padCatalog(MAX_RESPONSE_BYTES)),
  });

  expect(await fetchNewerCatalog(baseUrl)).toEqual(newerCatalog);
});

describe('timeout', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  });

  test('resolves null when the server sends no headers for 10 seconds', async () => {
    const { baseUrl } = await startServer({
      '/v1/version.json': () => jest.advanceTimersByTime(10_000),
    });

    expect(await fetchNewerCatalog(baseUrl)).toBeNull();
  });

  test('resolves null when the body stalls for 10 seconds', async () => {
    const { baseUrl } = await startServer({
      '/v1/version.json': (response) => response.write('{"catalogVersion":'),
    });
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    const result = fetchNewerCatalog(baseUrl);
    await fetchSpy.mock.results[0].value;
    fetchSpy.mockRestore();
    jest.advanceTimersByTime(10_000);

    expect(await result).toBeNull();
  });

  test('accepts a response just before the timeout', async () => {
    const { baseUrl } = await startServer({
      '/v1/catalog.json': (response) => {
        jest.advanceTimersByTime(9_999);
        sendJson(newerCatalog)(response);
      },
    });

    expect(await fetchNewerCatalog(baseUrl)).toEqual(newerCatalog);
  });
});
