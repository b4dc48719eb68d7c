// Renders each SVG in assets/source/ to the PNG of the same name in assets/.
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { launchChromium } from '@/dev/browser/chromium';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const ICON_SIZES_PX = {
  icon: 1024,
  'adaptive-icon': 1024,
  'monochrome-icon': 1024,
  'splash-icon': 1024,
  'notification-icon': 96,
};

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  for (const [name, size] of Object.entries(ICON_SIZES_PX)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.goto(pathToFileURL(path.join(ASSET_DIRECTORY, 'source', `${name}.svg`)).href);
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
