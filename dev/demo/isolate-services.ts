import { createMemoryPhotoService } from '@/dev/fakes/memory-photo-service';
import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { createFakeNotifier } from '@/dev/fakes/notifier';
import type { Services } from '@/lib/services';

/** Replaces each service that keeps state, so that real rows, photos and reminders are untouched. */
export function isolateServices(services: Services): Services {
  const notifier = createFakeNotifier(services.clock);
  notifier.setPermission('granted');
  return {
    ...services,
    storage: createMemoryStorage(),
    notifier,
    photos: createMemoryPhotoService(services.photos.pickPhoto, services.createUuid),
  };
}
