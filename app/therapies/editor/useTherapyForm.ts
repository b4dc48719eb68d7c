import { zodResolver } from '@hookform/resolvers/zod';
import { use, useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useCurrency } from '@/hooks/useCurrency';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { createTherapyFormSchema } from '@/lib/forms/therapy-form';
import {
  getNewTherapyFormValues,
  getTherapyFormValues,
  type TherapyFormValues,
} from '@/lib/forms/therapy-form-values';
import { playSaveHaptic } from '@/lib/haptics';
import { isGapShort } from '@/lib/rules/therapies/first-dose';
import { findNextStepDate } from '@/lib/rules/therapies/regimen-history';
import { hasCost } from '@/lib/rules/therapies/regimens';
import {
  applyTherapyEdit,
  createTherapy,
  type EditMode,
  type EditResult,
  type TherapyEdit,
} from '@/lib/rules/therapies/therapy-edit';
import { addTherapy, editTherapy } from '@/lib/store/thunks/therapies';

import { useCurrentPet } from '../../navigation/CurrentPetContext';
import { CurrentTherapyContext } from '../../navigation/CurrentTherapyContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export type EditPreview = EditResult & { edit: TherapyEdit };

type TherapyForm = {
  form: UseFormReturn<TherapyFormValues, unknown, TherapyEdit>;
  currency: string;
  /** What saving `values` would give, or undefined while they are incomplete. */
  getPreview: (values: TherapyFormValues) => EditPreview | undefined;
  submitForm: () => Promise<void>;
};

export function useTherapyForm(mode: EditMode): TherapyForm {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useConfirmation();
  const today = useToday();
  const time = useCurrentTime();
  const petId = useCurrentPet().id;
  const history = use(CurrentTherapyContext);
  const defaultCurrency = useCurrency();
  const currency = history && hasCost(history.therapy) ? history.therapy.currency : defaultCurrency;
  const firstLogDate = history?.logs.at(0)?.date;
  const nextStepDate = history ? findNextStepDate(history.therapy, time.nowMs) : undefined;

  const schema = useMemo(
    () => createTherapyFormSchema({ mode, currency, firstLogDate, nextStepDate, localization }),
    [mode, currency, firstLogDate, nextStepDate, localization],
  );
  const form = useForm({
    // Untouched fields follow the therapy, so that a save cannot undo a step that began meanwhile.
    values: history
      ? getTherapyFormValues(history, mode, time, localization)
      : getNewTherapyFormValues(today),
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(schema),
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  function getResult(edit: TherapyEdit): EditResult {
    if (history) return applyTherapyEdit(history, edit, time);
    return { therapy: createTherapy({ id: 'preview', petId }, edit, time), correctedLogs: [] };
  }

  function getPreview(values: TherapyFormValues): EditPreview | undefined {
    // The schedule can be previewed before the therapy has a name.
    const edit = schema.safeParse({ ...values, name: 'preview' }).data;
    return edit && { ...getResult(edit), edit };
  }

  function saveTherapy(edit: TherapyEdit): void {
    if (history) dispatch(editTherapy(history.therapy.id, edit));
    else dispatch(addTherapy(petId, edit));
    playSaveHaptic();
    disableDiscardGuard();
    navigation.goBack();
  }

  function confirmAndSave(edit: TherapyEdit): void {
    if (!isGapShort(getResult(edit).transition ?? {}, edit.schedule)) {
      saveTherapy(edit);
      return;
    }
    requestConfirmation({
      title: t('transition.shortTitle'),
      message: t('transition.shortMessage'),
      confirmLabel: t('transition.shortConfirm'),
      cancelLabel: t('discard.cancel'),
      onConfirm: () => saveTherapy(edit),
    });
  }

  return { form, currency, getPreview, submitForm: form.handleSubmit(confirmAndSave) };
}
