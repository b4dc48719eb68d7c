import cloneDeep from 'lodash/cloneDeep';

import { createMemorySyncServer, type MemorySyncServer } from '@/dev/fakes/memory-sync-server';
import type { SyncConnection, SyncTransport } from '@/lib/services';
import { SyncError, type SyncErrorCode } from '@/lib/sync/protocol';

type SyncRequestLogEntry = {
  operation: keyof SyncTransport;
  serverUrl: string;
  /** The number of pushed records, and 0 for other operations. */
  recordCount: number;
};

/** One phone's connection to an in-memory server. */
export type FakeSyncNetwork = {
  server: MemorySyncServer;
  createTransport(connection: SyncConnection): SyncTransport;
  /** Every request, failed ones included, oldest first. */
  requests: SyncRequestLogEntry[];
  /** While set, requests reject with this code and do not reach the server. */
  errorCode: SyncErrorCode | null;
  /** The server executes these operations, which then reject with `unreachable`. */
  lostResponseOperations: (keyof SyncTransport)[];
  /** Delays the responses to later requests until the returned function is called. */
  delayResponses(): () => void;
};

/** Copies the server's data, and returns a function that restores the copy. */
export function backUpSyncServer(server: MemorySyncServer): () => void {
  const backup = cloneDeep(server.data);
  return () => void Object.assign(server.data, cloneDeep(backup));
}

/** Phones sync with each other when their networks have the same `server`. */
export function createFakeSyncNetwork(server = createMemorySyncServer()): FakeSyncNetwork {
  let responseDelay = Promise.resolve();

  async function sendRequest<T>(entry: SyncRequestLogEntry, execute: () => Promise<T>): Promise<T> {
    network.requests.push(entry);
    if (network.errorCode) {
      throw new SyncError(
        network.errorCode,
        `Request rejected: errorCode is ${network.errorCode}.`,
      );
    }
    const response = await execute().finally(() => responseDelay);
    if (network.lostResponseOperations.includes(entry.operation)) {
      throw new SyncError(
        'unreachable',
        `Response dropped: ${entry.operation} is in lostResponseOperations.`,
      );
    }
    return response;
  }

  const network: FakeSyncNetwork = {
    server,
    requests: [],
    errorCode: null,
    lostResponseOperations: [],

    delayResponses() {
      let releaseResponses = () => {};
      responseDelay = new Promise((resolve) => {
        releaseResponses = resolve;
      });
      return releaseResponses;
    },

    createTransport(connection) {
      const transport = server.createTransport(connection);
      const createEntry = (operation: keyof SyncTransport, recordCount = 0) => ({
        operation,
        serverUrl: connection.serverUrl,
        recordCount,
      });
      return {
        register: (registration) =>
          sendRequest(createEntry('register'), () => transport.register(registration)),
        push: (records, sinceToken) =>
          sendRequest(createEntry('push', records.length), () =>
            transport.push(records, sinceToken),
          ),
        pull: (sinceToken) => sendRequest(createEntry('pull'), () => transport.pull(sinceToken)),
        deleteGroup: () => sendRequest(createEntry('deleteGroup'), transport.deleteGroup),
      };
    },
  };
  return network;
}
