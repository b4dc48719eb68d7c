import { File, Paths } from 'expo-file-system';

import { deviceFilePicker } from '@/lib/device/file-picker';

test('returns the size and the text of the picked file', async () => {
  const file = new File(Paths.cache, 'backup.json');
  file.write('{"a":1}');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });

  const pickedFile = await deviceFilePicker.pickFile();

  expect(pickedFile.sizeBytes).toBe(7);
  expect(await pickedFile.readText()).toBe('{"a":1}');
});

test('returns undefined when the picker is cancelled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

  expect(await deviceFilePicker.pickFile()).toBeUndefined();
});
