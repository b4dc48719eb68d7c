import { XML } from 'expo/config-plugins';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import withBackupRules from '@/plugins/with-backup-rules';

const DATABASE = { domain: 'database', path: '.' };
const PHOTOS = { domain: 'file', path: 'photos' };

let androidDirectory;

beforeAll(async () => {
  androidDirectory = await mkdtemp(path.join(tmpdir(), 'sunpatch-android-'));
  const config = withBackupRules({ name: 'Sunpatch', slug: 'sunpatch' });
  await config.mods.android.dangerous({
    ...config,
    modRequest: { projectRoot: process.cwd(), platformProjectRoot: androidDirectory },
  });
});

afterAll(() => rm(androidDirectory, { recursive: true }));

async function readRootElement(resourcePath) {
  const filePath = path.join(androidDirectory, 'app/src/main/res', resourcePath);
  return Object.values(await XML.readXMLAsync({ path: filePath }))[0];
}

test('Android 12 backs up the database and photos only with end-to-end encryption', async () => {
  const rules = await readRootElement('xml/data_extraction_rules.xml');

  expect(rules['cloud-backup']).toEqual([
    { $: { disableIfNoEncryptionCapabilities: 'true' }, include: [{ $: DATABASE }, { $: PHOTOS }] },
  ]);
});

test('Android 12 always transfers the database and photos, and no preferences', async () => {
  const rules = await readRootElement('xml/data_extraction_rules.xml');

  expect(rules['device-transfer']).toEqual([{ include: [{ $: DATABASE }, { $: PHOTOS }] }]);
});

test('Android 9 includes the data in an encrypted backup or a device transfer', async () => {
  const rules = await readRootElement('xml-v28/backup_rules.xml');

  expect(rules.include.map((element) => element.$)).toEqual([
    { ...DATABASE, requireFlags: 'clientSideEncryption' },
    { ...PHOTOS, requireFlags: 'clientSideEncryption' },
    { ...DATABASE, requireFlags: 'deviceToDeviceTransfer' },
    { ...PHOTOS, requireFlags: 'deviceToDeviceTransfer' },
  ]);
});

test('Android 8 backs up nothing', async () => {
  const rules = await readRootElement('xml/backup_rules.xml');

  expect(rules.exclude.map((element) => element.$.domain)).toEqual([
    'root',
    'database',
    'file',
    'sharedpref',
    'external',
  ]);
});
