import { type ReactNode, use } from 'react';
import { Controller, FormProvider } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { TileSelector } from '@/components/TileSelector';
import { THERAPY_KIND_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { THERAPY_KINDS } from '@/data/therapy';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { isTherapyActive } from '@/lib/rules/therapies/regimens';

import { CorrectionField } from './CorrectionField';
import { CostFields } from './CostFields';
import { DoseFields } from './DoseFields';
import { FrequencyFields } from './FrequencyFields';
import { PeriodFields } from './PeriodFields';
import { SchedulePreview } from './SchedulePreview';
import { useTherapyForm } from './useTherapyForm';
import { CurrentTherapyContext } from '../../navigation/CurrentTherapyContext';
import type { ScreenProps } from '../../navigation/routes';

export function TherapyEditorScreen({ route }: ScreenProps<'TherapyEditor'>): ReactNode {
  const { mode = 'edit' } = route.params;
  const { t } = useLocalization();
  const { nowMs } = useCurrentTime();
  const therapy = use(CurrentTherapyContext)?.therapy;
  const { form, currency, getPreview, submitForm } = useTherapyForm(mode);
  const isCorrectable = mode === 'edit' && therapy !== undefined;
  const isEditingEnded = isCorrectable && !isTherapyActive(therapy, nowMs);
  const kindTiles = THERAPY_KINDS.map((value) => ({
    value,
    label: t(`therapyKinds.${value}`),
    icon: THERAPY_KIND_ICONS[value].icon,
  }));

  return (
    <FormProvider {...form}>
      <Screen>
        <ScreenHeader
          title={t(`therapyEditor.titles.${therapy ? mode : 'new'}`)}
          exitAction="close"
        />
        <ScreenBody
          footer={
            <Button
              label={t('common.save')}
              isBusy={form.formState.isSubmitting}
              onPress={submitForm}
            />
          }
        >
          {mode === 'edit' ? (
            <>
              <TextField
                control={form.control}
                name="name"
                label={t('therapyEditor.name')}
                autoCorrect={false}
                autoFocus={!therapy}
              />
              <Controller
                control={form.control}
                name="kind"
                render={({ field }) => (
                  <TileSelector
                    label={t('therapyEditor.kind')}
                    tiles={kindTiles}
                    selectedValue={field.value}
                    onSelect={field.onChange}
                  />
                )}
              />
            </>
          ) : (
            <>
              <Column>
                <AppText variant="title">{therapy?.name}</AppText>
                <AppText color="textSecondary">{t(`therapyEditor.introductions.${mode}`)}</AppText>
              </Column>
              <PeriodFields startField="changeDate" />
            </>
          )}
          <DoseFields />
          {isCorrectable && <CorrectionField subject="amount" isEnded={isEditingEnded} />}
          {!isEditingEnded && <FrequencyFields mode={mode} />}
          {!isEditingEnded && <SchedulePreview getPreview={getPreview} />}
          {mode === 'edit' && <PeriodFields startField="startDate" isEnded={isEditingEnded} />}
          <CostFields currency={currency} />
          {isCorrectable && <CorrectionField subject="cost" isEnded={isEditingEnded} />}
        </ScreenBody>
      </Screen>
    </FormProvider>
  );
}
