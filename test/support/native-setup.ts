import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// With an empty cache, a `findBy` query also waits for Babel to transform lazily loaded modules.
configure({ asyncUtilTimeout: 30_000 });

// A test that expects an error calls `jest.spyOn(console, 'error').mockImplementation()`.
failOnConsole({ shouldFailOnWarn: false });

// React captures a stack trace for every element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
