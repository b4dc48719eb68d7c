import sumBy from 'lodash/sumBy';

import { type CheckIn, MAX_SCORE, type Measure, MEASURES } from '@/data/check-in';

import { calculateSlope, listDayOffsets } from '../statistics';

const MAX_LEADING_MEASURE_COUNT = 2;

export function listLowestMeasures(checkIn: CheckIn): Measure[] {
  return listLeadingMeasures((measure) => MAX_SCORE - checkIn[measure]);
}

/** The measures whose mean in `higherSample` most exceeds their mean in `lowerSample`. */
export function listMostChangedMeasures(
  higherSample: CheckIn[],
  lowerSample: CheckIn[],
): Measure[] {
  // The difference of the means times both sample sizes: an integer, so that ties are exact.
  return listLeadingMeasures(
    (measure) =>
      sumBy(higherSample, (checkIn) => checkIn[measure]) * lowerSample.length -
      sumBy(lowerSample, (checkIn) => checkIn[measure]) * higherSample.length,
  );
}

export function listFastestDecliningMeasures(checkIns: CheckIn[]): Measure[] {
  const dayOffsets = listDayOffsets(checkIns);
  return listLeadingMeasures((measure) => {
    const scores = checkIns.map((checkIn) => checkIn[measure]);
    // Every measure's slope has the same denominator.
    return -calculateSlope(dayOffsets, scores).numerator;
  });
}

/** Largest positive contribution first. Ties keep the order of `MEASURES`. */
function listLeadingMeasures(getContribution: (measure: Measure) => number): Measure[] {
  return MEASURES.map((measure) => ({ measure, contribution: getContribution(measure) }))
    .filter(({ contribution }) => contribution > 0)
    .sort((left, right) => right.contribution - left.contribution)
    .slice(0, MAX_LEADING_MEASURE_COUNT)
    .map(({ measure }) => measure);
}
