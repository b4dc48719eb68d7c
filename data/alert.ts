import { z } from 'zod';

import { measureSchema } from './check-in';
import { baseRecordSchema, calendarDateSchema, timestampSchema } from './record';
import { URGENT_SIGNS } from './symptom';

/** In ascending order of urgency. */
export const ALERT_SEVERITIES = ['info', 'warning', 'consult_vet'] as const;
export type AlertSeverity = (typeof ALERT_SEVERITIES)[number];

/** Up to two measures that contributed most to a finding, largest first. */
const leadingMeasuresSchema = z.array(measureSchema);

/** What a rule found. Messages are rendered from `figures` in the current language. */
const alertFindingSchema = z.union([
  z.object({
    rule: z.literal('critical_total'),
    category: z.undefined().optional(),
    /** `totals` holds the last one to three consecutive critical totals, oldest first. */
    figures: z.object({ totals: z.array(z.number()), measures: leadingMeasuresSchema }),
  }),
  z.object({
    rule: z.literal('rapid_decline'),
    category: z.undefined().optional(),
    figures: z.object({
      total: z.number(),
      baselineMean: z.number(),
      measures: leadingMeasuresSchema,
    }),
  }),
  z.object({
    rule: z.literal('steady_decline'),
    category: z.undefined().optional(),
    figures: z.object({ slopePerDay: z.number(), measures: leadingMeasuresSchema }),
  }),
  z.object({
    rule: z.literal('gradual_decline'),
    category: z.undefined().optional(),
    figures: z.object({
      recentMean: z.number(),
      baselineMean: z.number(),
      measures: leadingMeasuresSchema,
    }),
  }),
  z.object({
    rule: z.literal('category_low'),
    category: measureSchema,
    /** `scores` holds the last one or two consecutive low scores, oldest first. */
    figures: z.object({ scores: z.array(z.number()) }),
  }),
  z.object({
    rule: z.literal('anomaly'),
    category: z.enum(['below_baseline', 'above_baseline']),
    figures: z.object({
      total: z.number(),
      baselineMean: z.number(),
      measures: leadingMeasuresSchema,
    }),
  }),
  z.object({
    rule: z.literal('consult_vet'),
    category: z.literal('total'),
    figures: z.object({ total: z.number(), measures: leadingMeasuresSchema }),
  }),
  z.object({
    rule: z.literal('consult_vet'),
    category: z.literal('appetite'),
    figures: z.object({ score: z.number() }),
  }),
  z.object({
    rule: z.literal('consult_vet'),
    category: z.enum(URGENT_SIGNS),
    figures: z.object({ symptomId: z.string() }),
  }),
  z.object({
    rule: z.literal('weight_loss'),
    category: z.undefined().optional(),
    figures: z.object({ weightKg: z.number(), peakWeightKg: z.number() }),
  }),
]);

export const alertSchema = baseRecordSchema
  .extend({
    petId: z.string(),
    severity: z.enum(ALERT_SEVERITIES),
    state: z.enum(['new', 'acknowledged', 'resolved']),
    /** Date of the first check-in that met the condition. */
    raisedDate: calendarDateSchema,
    /** Date of the check-in that `figures` describes: the latest one at `severity`. */
    findingDate: calendarDateSchema,
    /** Date of the latest check-in that met the condition, at any severity. */
    lastMetDate: calendarDateSchema,
    resolvedDate: calendarDateSchema.optional(),
    resolvedBy: z.enum(['owner', 'recovery']).optional(),
    /** With `resolvedBy: 'owner'`: `lastMetDate` and its score at the time of resolution. */
    resolvedCheckIn: z.object({ date: calendarDateSchema, score: z.int() }).optional(),
    createdAt: timestampSchema,
  })
  .and(alertFindingSchema);

type AlertFinding = z.infer<typeof alertFindingSchema>;
export type AlertCondition = AlertFinding & { severity: AlertSeverity };
export type Alert = z.infer<typeof alertSchema>;
