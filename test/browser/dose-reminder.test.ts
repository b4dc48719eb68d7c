import { createPageActions } from '@/dev/browser/page-actions';
import { launchPreviewBrowser } from '@/dev/browser/preview-browser';

let browser;

beforeAll(async () => {
  browser = await launchPreviewBrowser();
});

afterAll(() => browser?.close());

test('a reminder fires after 2 minutes, and Given on it makes today’s adherence 100%', async () => {
  const { page, consoleErrors } = await browser.openPage();
  const { pressControl, pressRow, fillField } = createPageActions(page);
  const notification = page.getByRole('article', { name: 'Gabapentin for Biscuit' });
  await pressControl('Skip');
  await pressControl('Add your first pet');
  await fillField('Name', 'Biscuit');
  await pressControl('Save');
  await pressControl('Biscuit');
  await pressControl('Therapies', 'tab');

  await pressControl('Add therapy');
  await fillField('Name', 'Gabapentin');
  await fillField('Amount', '100');
  await pressControl('mg', 'radio');
  await pressControl('Reminder time');
  await page.locator('input[type=time]').fill('10:02');
  await pressControl('Done');
  await page.clock.setSystemTime('2027-03-19T10:00:00+01:00');
  await pressControl('Save');
  await pressRow('Gabapentin');

  await page.clock.fastForward('02:00');
  await notification.getByRole('button', { name: 'Given' }).click();
  await notification.waitFor({ state: 'detached' });
  await pressControl('Today', 'tab');

  const adherenceTile = page.getByRole('group', { name: /^Adherence/ });
  expect(await adherenceTile.getAttribute('aria-label')).toBe('Adherence: 100%');
  expect(consoleErrors).toEqual([]);
});

test('in the demo, a tap on a reminder’s body opens its dose', async () => {
  const { page, consoleErrors } = await browser.openPage({ scenario: 'demo' });
  await page.getByRole('button', { name: /^Biscuit/ }).waitFor();

  await page.clock.fastForward('04:00:00');
  await page.getByRole('button', { name: 'Gabapentin for Biscuit' }).click();

  expect(await page.getByRole('dialog', { name: 'Gabapentin' }).textContent()).toMatch(
    /Today, 2:00\sPM.*Due now/,
  );
  expect(consoleErrors).toEqual([]);
});
