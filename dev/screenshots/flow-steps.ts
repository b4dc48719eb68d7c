import type { FlowContext } from './flow';

/** Starts on Onboarding, and ends on the Pet List. */
export async function addFirstPet(
  { t, pressControl, fillField }: FlowContext,
  name: string,
): Promise<void> {
  await pressControl(t('onboarding.skip'));
  await pressControl(t('petList.addFirstPet'));
  await fillField(t('petEditor.name'), name);
  await pressControl(t('common.save'));
}

export async function pickDate(
  { page, t, pressControl }: FlowContext,
  label: string,
  date: string,
): Promise<void> {
  await pressControl(label);
  await page.locator('input[type=date]').fill(date);
  await pressControl(t('common.done'));
}
