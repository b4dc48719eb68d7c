import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToast } from '@/contexts/ToastContext';
import { MEASURES } from '@/data/check-in';
import { useAppSelector } from '@/hooks/useAppStore';
import { getQuickCheckInFormValues } from '@/lib/forms/check-in-form';
import { selectQuickCheckInBaseline } from '@/lib/store/selectors/check-ins';

import { QuickScoreRow } from './QuickScoreRow';
import { QuickTotalBanner } from './QuickTotalBanner';
import { useCheckInForm } from './useCheckInForm';
import type { ScreenProps } from '../navigation/routes';

export function QuickCheckInScreen({ route }: ScreenProps<'QuickCheckIn'>): ReactNode {
  const { petId, date } = route.params;
  const { t } = useLocalization();
  const showToast = useToast();
  const baseline = useAppSelector((state) => selectQuickCheckInBaseline(state, petId, date));
  const { form, saveForm } = useCheckInForm(date, getQuickCheckInFormValues(baseline));

  // An unanswered slider may be scrolled out of view together with its inline error.
  const submitForm = form.handleSubmit(saveForm, (errors) => {
    if (errors.scores) showToast({ kind: 'error', message: t('quickCheckIn.incomplete') });
  });

  return (
    <FormProvider {...form}>
      <Screen>
        <ScreenHeader title={t('quickCheckIn.title')} exitAction="close" />
        <ScreenBody footer={<Button label={t('common.save')} onPress={submitForm} />}>
          <QuickTotalBanner baselineDate={baseline?.date} />
          <Column>
            {MEASURES.map((measure) => (
              <QuickScoreRow key={measure} measure={measure} baselineScore={baseline?.[measure]} />
            ))}
          </Column>
          <TextField
            control={form.control}
            name="notes"
            label={t('checkIn.overallNote')}
            multiline
          />
        </ScreenBody>
      </Screen>
    </FormProvider>
  );
}
