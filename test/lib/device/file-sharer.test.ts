import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFileSharer } from '@/lib/device/file-sharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'Biscuit.csv', mimeType: 'text/csv', content: 'date,total' };

test('shares a cache file with the given name and type', async () => {
  await deviceFileSharer.shareTextFile(CSV_FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/Biscuit.csv', {
    mimeType: 'text/csv',
  });
});

test('replaces the content of an earlier file with the same name', async () => {
  await deviceFileSharer.shareTextFile(CSV_FILE);

  await deviceFileSharer.shareTextFile({ ...CSV_FILE, content: 'Süß' });

  expect(await new File(Paths.cache, 'Biscuit.csv').text()).toBe('Süß');
});
