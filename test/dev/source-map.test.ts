import { listDevelopmentSources } from '@/dev/scripts/source-map';

test('lists the modules from dev/ and test/', () => {
  const sources = ['/index.ts', '/app/App.tsx', '/dev/fakes/clock.ts', '/test/support/pets.ts'];

  expect(listDevelopmentSources(sources)).toEqual(['/dev/fakes/clock.ts', '/test/support/pets.ts']);
});

test('accepts a dev directory inside a package', () => {
  const sources = ['/index.ts', '/node_modules/library/dev/index.js'];

  expect(listDevelopmentSources(sources)).toEqual([]);
});

test('throws when the paths are not relative to the project root', () => {
  const sources = ['/project/index.ts', '/project/dev/fakes/clock.ts'];

  expect(() => listDevelopmentSources(sources)).toThrow('path format');
});
