import keyBy from 'lodash/keyBy';

import type { Alert } from '@/data/alert';
import type { MonthlyPartitions } from '@/data/record';
import type { WeightEntry } from '@/data/weight';

import { createAlertId, isOpenAlert } from './alert-records';
import { addDays } from '../time/calendar-date';

type WeightAlert = Extract<Alert, { rule: 'weight_loss' }>;

/** Successive low weights. `figures` describes the last of them. */
type LossEpisode = Pick<WeightAlert, 'petId' | 'raisedDate' | 'lastMetDate' | 'figures'> & {
  recoveryDate?: string;
};

type WeightAlertInput = {
  /** Ascending by date. Of several on one date, the last is evaluated. */
  weights: WeightEntry[];
  /** Live records of `alerts`, in the order of `sortByMergePriority`. */
  storedAlerts: Alert[];
  alerts: MonthlyPartitions<Alert>;
  createdAt: string;
};

const LOOKBACK_DAYS = 90;
const LOSS_RATIO = 0.95;

/** Far below any scale's precision. It keeps binary rounding from hiding a loss of exactly 5%. */
const TOLERANCE_KG = 1e-9;

/** Undefined unless the weight at `index` is at least 5% below the peak of the prior 90 days. */
function findLossFigures(
  weights: WeightEntry[],
  index: number,
): WeightAlert['figures'] | undefined {
  const { date, weightKg } = weights[index];
  const startDate = addDays(date, -LOOKBACK_DAYS);
  let peakWeightKg = 0;
  for (let priorIndex = index - 1; priorIndex >= 0; priorIndex -= 1) {
    const prior = weights[priorIndex];
    if (prior.date < startDate) break;
    if (prior.date < date) peakWeightKg = Math.max(peakWeightKg, prior.weightKg);
  }
  const isLow = weightKg <= peakWeightKg * LOSS_RATIO + TOLERANCE_KG;
  return isLow ? { weightKg, peakWeightKg } : undefined;
}

function reopenAlert(alert: WeightAlert): WeightAlert {
  return {
    ...alert,
    state: 'new',
    resolvedBy: undefined,
    resolvedDate: undefined,
    resolvedCheckIn: undefined,
  };
}

function overlapsEpisode(alert: WeightAlert, episode: LossEpisode): boolean {
  return alert.raisedDate <= episode.lastMetDate && episode.raisedDate <= alert.lastMetDate;
}

function isResolvedByOwnerOn(alert: WeightAlert, date: string): boolean {
  return alert.resolvedBy === 'owner' && alert.raisedDate <= date && date <= alert.lastMetDate;
}

/** An episode ends at a weight that is not low, or with an alert that the owner resolved. */
function listLossEpisodes(weights: WeightEntry[], storedAlerts: WeightAlert[]): LossEpisode[] {
  const episodes: LossEpisode[] = [];

  function continuesOn({ lastMetDate, recoveryDate }: LossEpisode, date: string): boolean {
    const isEndedByOwner = storedAlerts.some(
      (alert) => isResolvedByOwnerOn(alert, lastMetDate) && alert.lastMetDate < date,
    );
    return !recoveryDate && !isEndedByOwner;
  }

  for (const [index, { petId, date }] of weights.entries()) {
    if (date === weights.at(index + 1)?.date) continue;
    const figures = findLossFigures(weights, index);
    const episode = episodes.at(-1);
    if (!figures) {
      if (episode) episode.recoveryDate ??= date;
    } else if (episode && continuesOn(episode, date)) {
      episode.lastMetDate = date;
      episode.figures = figures;
    } else {
      episodes.push({ petId, raisedDate: date, lastMetDate: date, figures });
    }
  }
  return episodes;
}

function findEpisodeAlert(
  episode: LossEpisode,
  candidates: WeightAlert[],
  episodes: LossEpisode[],
): WeightAlert | undefined {
  // Correcting the date of an alert's only weight leaves the alert outside every episode.
  const isDisplaced = (alert: WeightAlert): boolean =>
    isOpenAlert(alert) && !episodes.some((other) => overlapsEpisode(alert, other));
  return (
    candidates.find((alert) => isResolvedByOwnerOn(alert, episode.lastMetDate)) ??
    candidates.find((alert) => alert.resolvedBy !== 'owner' && overlapsEpisode(alert, episode)) ??
    (episode.recoveryDate ? undefined : candidates.find(isDisplaced))
  );
}

function createAlert(
  { petId, raisedDate, lastMetDate, figures }: LossEpisode,
  { alerts, createdAt }: WeightAlertInput,
): WeightAlert {
  const condition = { rule: 'weight_loss', severity: 'warning', figures } as const;
  const id = createAlertId({ petId, date: raisedDate }, condition, alerts);
  const dates = { raisedDate, findingDate: lastMetDate, lastMetDate };
  return { ...condition, ...dates, id, petId, state: 'new', createdAt, updatedAt: createdAt };
}

function applyEpisode(alert: WeightAlert, { recoveryDate, ...fields }: LossEpisode): WeightAlert {
  const updated = { ...alert, ...fields, findingDate: fields.lastMetDate };
  if (alert.resolvedBy === 'owner') return updated;
  if (recoveryDate) {
    return { ...updated, state: 'resolved', resolvedBy: 'recovery', resolvedDate: recoveryDate };
  }
  return isOpenAlert(alert) ? updated : reopenAlert(updated);
}

/** One `weight_loss` alert per episode. An episode's stored alert keeps its id and state. */
export function listWeightAlerts(input: WeightAlertInput): Alert[] {
  const weightsByDate: Record<string, WeightEntry | undefined> = keyBy(input.weights, 'date');
  const hasWorsened = ({ findingDate, figures }: WeightAlert): boolean =>
    (weightsByDate[findingDate]?.weightKg ?? Infinity) < figures.weightKg;
  let candidates = input.storedAlerts
    .filter((alert) => alert.rule === 'weight_loss')
    .map((alert) =>
      alert.resolvedBy === 'owner' && hasWorsened(alert) ? reopenAlert(alert) : alert,
    );
  const episodes = listLossEpisodes(input.weights, candidates);

  // Latest first, so that when a backdated weight splits an episode, the open part keeps the alert.
  return [...episodes].reverse().map((episode) => {
    const storedAlert = findEpisodeAlert(episode, candidates, episodes);
    candidates = candidates.filter((alert) => alert !== storedAlert);
    return applyEpisode(storedAlert ?? createAlert(episode, input), episode);
  });
}
