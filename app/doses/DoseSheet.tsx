import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Button, ButtonRow } from '@/components/Button';
import { ChipField } from '@/components/ChipField';
import { DateField } from '@/components/DateField';
import { FieldRow } from '@/components/FieldRow';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { TimeField } from '@/components/TimeField';
import { DOSE_STATUS_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { useToday } from '@/contexts/TodayContext';
import { DOSE_LOG_STATUSES, type DoseLog, type DoseLogStatus } from '@/data/dose-log';
import type { Therapy } from '@/data/therapy';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { createDoseLogFormSchema, getDoseLogFormValues } from '@/lib/forms/dose-log-form';
import { formatRelativeDateTime } from '@/lib/i18n/date-text';
import { formatDoseNotice } from '@/lib/i18n/dose-text';
import { joinDetails } from '@/lib/i18n/join-details';
import { formatDoseQuantity, formatDoseUnit } from '@/lib/i18n/therapy-text';
import { type DoseEntry, findDoseEntry } from '@/lib/rules/doses/dose-entries';
import { formatTimestamp } from '@/lib/rules/records';
import { selectLastGivenAt } from '@/lib/store/selectors/doses';
import { selectPet } from '@/lib/store/selectors/pets';
import { selectTherapyHistory } from '@/lib/store/selectors/therapies';
import { deleteDoseLog } from '@/lib/store/thunks/doses';

import { DoseActionButtons } from './DoseActionButtons';
import { useDoseLogger } from './useDoseLogger';

type Props = { therapy: Therapy; entry: DoseEntry };

function DoseForm({ therapy, entry }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { closeSheet } = useSheet();
  const dispatch = useAppDispatch();
  const today = useToday();
  const time = useCurrentTime();
  const logDose = useDoseLogger(therapy, entry);
  const petName = useAppSelector((state) => selectPet(state, therapy.petId)?.name);
  const lastGivenAt = useAppSelector((state) => selectLastGivenAt(state, therapy.id));
  const defaultValues = getDoseLogFormValues(therapy, entry, time, localization);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues,
    resolver: zodResolver(createDoseLogFormSchema(time, localization)),
  });
  const selectedStatus = useWatch({ control, name: 'status' });
  const { log, quantity } = entry;

  const submitForm = handleSubmit((details) => {
    closeSheet();
    logDose(details);
  });

  function submitWithStatus(status: DoseLogStatus): Promise<void> {
    setValue('status', status);
    // The amount field is hidden for a skipped dose, so its error could not be shown.
    if (status === 'skipped') setValue('doseAmount', defaultValues.doseAmount);
    return submitForm();
  }

  function undoLog(doseLog: DoseLog): void {
    closeSheet();
    dispatch(deleteDoseLog(doseLog));
  }

  const footer = log ? (
    <ButtonRow>
      <Button label={t('common.undo')} variant="destructive" onPress={() => undoLog(log)} />
      <Button label={t('common.save')} onPress={() => submitWithStatus(selectedStatus)} />
    </ButtonRow>
  ) : (
    <DoseActionButtons
      doseLabel={therapy.name}
      secondaryVariant="neutral"
      onSelect={submitWithStatus}
    />
  );

  return (
    <FormSheet
      title={therapy.name}
      message={joinDetails([
        petName,
        formatDoseQuantity(quantity, localization),
        formatRelativeDateTime(entry.timeMs, time, localization),
      ])}
      isDirty={formState.isDirty}
      footer={footer}
    >
      <Banner
        {...DOSE_STATUS_ICONS[entry.status]}
        {...formatDoseNotice(entry, lastGivenAt, time, localization)}
      />
      {entry.isLoggedTwice && (
        <Banner
          icon="alert-outline"
          title={t('doses.loggedTwice')}
          message={t('doses.loggedTwiceMessage')}
        />
      )}
      {log?.scheduledAt !== undefined && (
        <ChipField
          control={control}
          name="status"
          label={t('doseSheet.status')}
          options={DOSE_LOG_STATUSES.map((value) => ({ value, label: t(`doseStatus.${value}`) }))}
        />
      )}
      {selectedStatus !== 'skipped' && (
        <>
          <FieldRow widthRatios={[5, 4]} hasError={formState.errors.time !== undefined}>
            <DateField
              control={control}
              name="date"
              label={t('doseSheet.date')}
              maximumDate={today}
            />
            <TimeField control={control} name="time" label={t('doseSheet.time')} />
          </FieldRow>
          <TextField
            control={control}
            name="doseAmount"
            label={t('doseSheet.amount', { unit: formatDoseUnit(quantity, t) })}
            inputMode="decimal"
          />
        </>
      )}
      <TextField control={control} name="note" label={t('entry.note')} multiline />
    </FormSheet>
  );
}

/** Re-derives `entry` while open, because the dose can become due or be logged elsewhere. */
export function DoseSheet({ therapy, entry: initialEntry }: Props): ReactNode {
  const { nowMs } = useCurrentTime();
  const history = useAppSelector((state) => selectTherapyHistory(state, therapy.id));
  const scheduledEntry =
    history && findDoseEntry(history, formatTimestamp(initialEntry.timeMs), nowMs);
  const isAsNeeded = initialEntry.log && !initialEntry.log.scheduledAt;
  const entry = scheduledEntry && !isAsNeeded ? scheduledEntry : initialEntry;
  return <DoseForm key={entry.log?.id} therapy={therapy} entry={entry} />;
}
