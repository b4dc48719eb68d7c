import { backUpSyncServer, createFakeSyncNetwork } from '@/test/support/fakes/sync-network';
import { createCredential, createRecord, pairDevices } from '@/test/support/sync-devices';
import { describeTransportContract } from '@/test/support/sync-transport-contract';

let network;

beforeEach(() => {
  network = createFakeSyncNetwork();
});

function createDevice() {
  return network.createTransport({
    serverUrl: 'https://sync.example',
    deviceToken: createCredential(),
  });
}

describe('contract', () => {
  describeTransportContract({ createDevice, backUpServer: () => backUpSyncServer(network.server) });
});

test('does not execute a request while errorCode is set', async () => {
  const { first } = await pairDevices(createDevice);

  network.errorCode = 'rate_limited';
  await expect(first.push([createRecord(1)], null)).rejects.toMatchObject({ code: 'rate_limited' });
  network.errorCode = null;

  expect((await first.pull(null)).records).toEqual([]);
});

test('executes a request whose response is lost', async () => {
  const { first } = await pairDevices(createDevice);

  network.lostResponseOperations = ['push'];
  await expect(first.push([createRecord(1)], null)).rejects.toMatchObject({ code: 'unreachable' });

  expect((await first.pull(null)).records).toEqual([createRecord(1)]);
});

test('delays a response until it is released', async () => {
  const { first } = await pairDevices(createDevice);
  const releaseResponses = network.delayResponses();
  const events = [];

  const request = first.pull(null).then(() => events.push('response'));
  await new Promise(setImmediate);
  events.push('release');
  releaseResponses();
  await request;

  expect(events).toEqual(['release', 'response']);
});
