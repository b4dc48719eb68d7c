import { isolateServices } from '@/dev/demo/isolate-services';
import { createTestServices } from '@/test/support/test-services';

test('reads no real row', async () => {
  const services = createTestServices();
  await services.storage.setItem('pets', 'real');

  const keys = await isolateServices(services).storage.getAllKeys();

  expect(keys).toEqual([]);
});

test('writes no real row', async () => {
  const services = createTestServices();

  await isolateServices(services).storage.setItem('pets', 'demo');

  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('keeps a demo photo apart from real photos', async () => {
  const services = createTestServices();
  const { photos } = isolateServices(services);

  const relativeUri = await photos.savePhoto('file:///cache/picked.jpg');

  expect(photos.resolvePhotoUri(relativeUri)).toBe('file:///cache/picked.jpg');
  expect(services.photos.listPhotos()).toEqual([]);
});

test('deletes no real photo', async () => {
  const services = createTestServices();
  const relativeUri = await services.photos.savePhoto('file:///cache/picked.jpg');

  isolateServices(services).photos.deletePhoto(relativeUri);

  expect(services.photos.listPhotos()).toEqual(['photos/1.jpg']);
});

test('does not request the real notification permission', async () => {
  const services = createTestServices();

  await isolateServices(services).notifier.requestPermission();

  expect(await services.notifier.permission()).toBe('undetermined');
});

test('reads no real secret', async () => {
  const services = createTestServices();
  await services.secrets.setSecret('sync', 'real');

  expect(await isolateServices(services).secrets.getSecret('sync')).toBeNull();
});

test('sends no request to the real sync server', async () => {
  const services = createTestServices();
  const connection = { serverUrl: 'https://sync.example', deviceToken: 'a'.repeat(64) };
  const transport = isolateServices(services).createSyncTransport(connection);

  await transport.register({ mode: 'create', groupKey: 'b'.repeat(64) });

  expect(services.syncNetwork.requests).toEqual([]);
});
