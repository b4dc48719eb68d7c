import { type Browser, chromium } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function findChromium(environment: Record<string, string | undefined>): string {
  if (environment.CHROMIUM_PATH) return environment.CHROMIUM_PATH;

  for (const name of EXECUTABLE_NAMES) {
    const executablePath = which.sync(name, { path: environment.PATH, nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    `PATH contains none of ${EXECUTABLE_NAMES.join(', ')}. ` +
      'Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
  );
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(process.env) });
}
