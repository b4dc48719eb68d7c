import { Linter } from 'eslint';
import path from 'node:path';

import eslintConfig from '@/eslint.config';

function listViolatedRules(filePath, code) {
  return new Linter()
    .verify(code, eslintConfig, path.resolve(filePath))
    .map((message) => message.ruleId);
}

test.each([
  ['index.ts', '@/dev/fakes/clock'],
  ['app/Example.tsx', '../test/support/test-services'],
  ['app/pets/Example.tsx', '@/lib/device/clock'],
  ['lib/example.ts', './device/clock'],
  ['lib/store/example.ts', '@/lib/device/clock'],
  ['lib/store/example.ts', '@/hooks/useAppStore'],
  ['lib/storage/example.ts', '@/lib/store/create-app-store'],
  ['lib/rules/example.ts', '@/lib/services'],
  ['components/Example.tsx', '@/hooks/useAppStore'],
  ['components/Example.tsx', 'react-redux'],
  ['data/example.ts', '@/lib/services'],
  ['server/example.ts', '@/data/pet'],
  ['server/example.ts', '@/lib/sync/encryption'],
  ['index.ts', '@/server/config'],
  ['lib/sync/protocol.ts', '@/data/pet'],
  ['lib/sync/example.ts', 'pg'],
])('rejects an import from %s to %s', (filePath, specifier) => {
  const ruleIds = listViolatedRules(filePath, `import '${specifier}';`);

  expect(ruleIds).toEqual(['import/no-restricted-paths']);
});

test.each(['react', '@reduxjs/toolkit', 'expo-crypto'])('rejects %s in lib/rules', (specifier) => {
  const ruleIds = listViolatedRules('lib/rules/example.ts', `import '${specifier}';`);

  expect(ruleIds).toEqual(['no-restricted-imports']);
});

test.each(['Date.now()', 'new Date()'])('rejects %s in lib/rules', (expression) => {
  const ruleIds = listViolatedRules('lib/rules/example.ts', `export default ${expression};`);

  expect(ruleIds).toEqual(['no-restricted-syntax']);
});

test('rejects a browser branch in shipped code', () => {
  const ruleIds = listViolatedRules('app/example.ts', "export default Platform.OS === 'web';");

  expect(ruleIds).toEqual(['no-restricted-syntax']);
});

test('rejects a .web file', () => {
  const ruleIds = listViolatedRules('app/example.web.ts', 'export default 1;');

  expect(ruleIds).toEqual(['no-restricted-syntax']);
});

test('rejects __DEV__ in shipped code', () => {
  const ruleIds = listViolatedRules('app/example.ts', 'export default __DEV__;');

  expect(ruleIds).toEqual(['no-restricted-globals']);
});

test('rejects a module mock in a screen test', () => {
  const ruleIds = listViolatedRules('test/app/example.test.ts', "jest.mock('expo-font');");

  expect(ruleIds).toEqual(['no-restricted-properties']);
});
