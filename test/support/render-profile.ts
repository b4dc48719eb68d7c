import type { AppStore } from '@/lib/store/create-app-store';
import { selectWeights } from '@/lib/store/selectors/health';
import { saveWeight } from '@/lib/store/thunks/health';

import { readStoredState, renderDashboard, type RenderedApp } from './render-app';
import { pressButton } from './user-actions';

export const renderProfile: typeof renderDashboard = async (pet, options) => {
  const app = await renderDashboard(pet, options);
  await pressButton(/Open profile$/);
  return app;
};

/** A `seedStore` option that stores weights for the first pet. */
export function createWeightSeeder(weightsKgByDate: Record<string, number>) {
  return (store: AppStore, [petId]: string[]): void => {
    for (const [date, weightKg] of Object.entries(weightsKgByDate)) {
      store.dispatch(saveWeight({ petId, date, weightKg }));
    }
  };
}

/** The date and kilograms of each stored weight of the first pet, oldest first. */
export async function readStoredWeights(app: RenderedApp): Promise<[string, number][]> {
  const weights = selectWeights(await readStoredState(app), app.petIds[0]);
  return weights.map(({ date, weightKg }) => [date, weightKg]);
}
