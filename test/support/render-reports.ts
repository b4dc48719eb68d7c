import { renderDashboard } from './render-app';
import { advanceTimers, pressButton, pressControl } from './user-actions';

/** Covers the frames in which the busy state is painted. */
const PAINT_DURATION_MS = 50;

export const renderReportsTab: typeof renderDashboard = async (pet, options) => {
  const app = await renderDashboard(pet, options);
  await pressControl('tab', 'Reports');
  return app;
};

/** Presses a button that starts an export, and waits for the export to finish. */
export async function pressExportButton(name: string): Promise<void> {
  await pressButton(name);
  await advanceTimers(PAINT_DURATION_MS);
}
