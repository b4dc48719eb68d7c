import { createMemoryPhotoService } from '@/dev/fakes/memory-photo-service';
import { createMemorySecretStore } from '@/dev/fakes/memory-secret-store';
import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { createMemorySyncServer, MEMORY_SYNC_ADDRESS } from '@/dev/fakes/memory-sync-server';
import { createFakeNotifier } from '@/dev/fakes/notifier';
import type { Services } from '@/lib/services';

/** Replaces each service that keeps state, so that no real data or server is touched. */
export function isolateServices(services: Services): Services {
  const notifier = createFakeNotifier(services.clock);
  notifier.setPermission('granted');
  return {
    ...services,
    storage: createMemoryStorage(),
    notifier,
    photos: createMemoryPhotoService(services.photos.pickPhoto, services.createUuid),
    secrets: createMemorySecretStore(),
    defaultSyncAddress: MEMORY_SYNC_ADDRESS,
    createSyncTransport: createMemorySyncServer().createTransport,
  };
}
