import { MAX_SCORE, MEASURES } from '@/data/check-in';
import en from '@/data/locales/en.json';
import { createPageActions } from '@/dev/browser/page-actions';
import { launchPreviewBrowser } from '@/dev/browser/preview-browser';

const SCORES = {
  appetite: 7,
  hydration: 10,
  hygiene: 8,
  happiness: 6,
  mobility: 3,
  goodDays: 4,
  comfort: 0,
};

let browser;

beforeAll(async () => {
  browser = await launchPreviewBrowser();
});

afterAll(() => browser?.close());

/** Drags the thumb of an unanswered slider, which rests in the middle, to `score`. */
async function dragSlider(page, name, score) {
  const slider = page.getByRole('slider', { name });
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + (width * score) / MAX_SCORE, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

test('an owner adds a pet, checks in, calls the vet and finds it all after a reload', async () => {
  const { page, consoleErrors } = await browser.openPage();
  const { pressControl, fillField } = createPageActions(page);
  const openedUrl = page.getByRole('status', { name: 'A phone would open' }).getByRole('paragraph');
  const alertRow = page.getByRole('button', { name: 'Signs of pain' });

  await pressControl('Skip');
  await pressControl('Add your first pet');
  await fillField('Name', 'Biscuit');
  await pressControl('Save');

  await pressControl('Check in for today');
  for (const measure of MEASURES) {
    await dragSlider(page, en.measures[measure].name, SCORES[measure]);
    await pressControl(measure === 'comfort' ? 'Save' : 'Next');
  }
  expect(await alertRow.textContent()).toContain('Biscuit scored 0 out of 10 for comfort.');

  await pressControl('Call vet');
  await fillField('Phone', '(202) 555-0100');
  await pressControl('Save and call');
  expect(await openedUrl.textContent()).toBe('tel:2025550100');

  await page.waitForFunction(() => Object.values(localStorage).join().includes('555-0100'));
  await page.reload();

  const petCard = page.getByRole('button', { name: /^Biscuit/ });
  expect(await petCard.getAttribute('aria-label')).toBe(
    'Biscuit, Dog, 38 of 70 · Fair, 1 new alert',
  );
  await petCard.click();
  expect(await alertRow.textContent()).toContain('Consult your vet');
  await pressControl('Call vet');
  expect(await openedUrl.textContent()).toBe('tel:2025550100');
  expect(consoleErrors).toEqual([]);
});
