import { findChromium } from '@/dev/browser/chromium';

test('prefers CHROMIUM_PATH to PATH', () => {
  const executablePath = findChromium({ CHROMIUM_PATH: '/opt/chrome', PATH: process.env.PATH });

  expect(executablePath).toBe('/opt/chrome');
});

test('names CHROMIUM_PATH in the error when PATH contains no Chromium', () => {
  expect(() => findChromium({ PATH: __dirname })).toThrow('set CHROMIUM_PATH');
});
