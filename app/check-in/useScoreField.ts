import type { ComponentProps } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { ScoreSlider } from '@/components/ScoreSlider';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Measure } from '@/data/check-in';
import type { CheckInFormValues } from '@/lib/forms/check-in-form';
import { playStepHaptic } from '@/lib/haptics';
import { formatSpokenScore } from '@/lib/i18n/score-text';

type ScoreField = { sliderProps: ComponentProps<typeof ScoreSlider>; error: string | undefined };

export function useScoreField(measure: Measure): ScoreField {
  const { t } = useLocalization();
  const { control } = useFormContext<CheckInFormValues>();
  const { field, fieldState } = useController({ control, name: `scores.${measure}` });
  const score = field.value;

  function handleChange(nextScore: number): void {
    if (nextScore === score) return;
    playStepHaptic();
    field.onChange(nextScore);
  }

  return {
    sliderProps: {
      label: t(`measures.${measure}.name`),
      score,
      valueText: formatSpokenScore(measure, score, t),
      onChange: handleChange,
    },
    error: score === null ? fieldState.error?.message : undefined,
  };
}
