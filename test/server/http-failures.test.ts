import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpSyncTransport } from '@/lib/device/sync-transport';
import { createCredential } from '@/test/support/sync-devices';

let stubServer;

afterEach(() => {
  stubServer.closeAllConnections();
  stubServer.close();
});

async function createStubbedTransport(handleRequest, timeoutMs?) {
  stubServer = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(stubServer, 'listening');
  const serverUrl = `http://127.0.0.1:${stubServer.address().port}`;
  return createHttpSyncTransport({ serverUrl, deviceToken: createCredential() }, timeoutMs);
}

test.each([
  ['never responds', () => {}],
  ['never ends its response', (_request, response) => response.write('{')],
])('times out when the server %s', async (_cause, handleRequest) => {
  const transport = await createStubbedTransport(handleRequest, 100);

  await expect(transport.pull(null)).rejects.toMatchObject({
    code: 'unreachable',
    message: 'POST /v1/pull failed: timeout after 100 ms.',
  });
});

test('reports a closed connection as unreachable', async () => {
  const transport = await createStubbedTransport((request) => request.socket.destroy());

  await expect(transport.pull(null)).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([
  [200, '<html>Sign in to this network</html>', 'unexpected_response'],
  [200, '{}', 'unexpected_response'],
  [410, '<html>Gone</html>', 'unexpected_response'],
  [502, '<html>Bad Gateway</html>', 'server_error'],
])('reports status %d with the body %s as %s', async (status, body, code) => {
  const transport = await createStubbedTransport((_request, response) =>
    response.writeHead(status).end(body),
  );

  await expect(transport.deleteGroup()).rejects.toMatchObject({ code });
});

test('follows no redirect', async () => {
  const paths = [];
  const transport = await createStubbedTransport((request, response) => {
    paths.push(request.url);
    response.writeHead(307, { location: '/moved' }).end();
  });

  await expect(transport.pull(null)).rejects.toMatchObject({ code: 'unexpected_response' });
  expect(paths).toEqual(['/v1/pull']);
});
