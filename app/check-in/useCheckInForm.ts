import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useLocalization } from '@/contexts/LocalizationContext';
import { useToast } from '@/contexts/ToastContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import {
  type CheckInFormOutput,
  type CheckInFormValues,
  createCheckInFormSchema,
} from '@/lib/forms/check-in-form';
import { playSaveHaptic } from '@/lib/haptics';
import { deleteCheckIn, saveCheckIn } from '@/lib/store/thunks/check-ins';

import { useCurrentPet } from '../navigation/CurrentPetContext';
import { useAppNavigation } from '../navigation/useAppNavigation';

type CheckInForm = {
  form: UseFormReturn<CheckInFormValues, unknown, CheckInFormOutput>;
  saveForm: (output: CheckInFormOutput) => void;
  confirmDelete: () => void;
};

/** The form state and actions that the guided and the quick check-in share. */
export function useCheckInForm(date: string, defaultValues: CheckInFormValues): CheckInForm {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { requestConfirmation } = useConfirmation();
  const today = useToday();
  const petId = useCurrentPet().id;
  const resolver = useMemo(
    () => zodResolver(createCheckInFormSchema(localization)),
    [localization],
  );
  const form = useForm({ defaultValues, resolver, mode: 'onChange' });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  function saveForm(output: CheckInFormOutput): void {
    dispatch(saveCheckIn({ petId, date, ...output }));
    playSaveHaptic();
    // The Dashboard itself shows that today's check-in is saved.
    if (date !== today) showToast({ kind: 'success', message: t('checkIn.saved') });
    disableDiscardGuard();
    navigation.popTo('Pet', { petId, screen: 'Dashboard' });
  }

  function confirmDelete(): void {
    requestConfirmation({
      title: t('checkIn.deleteTitle'),
      message: t('checkIn.deleteMessage', { date: formatDate(date, 'long') }),
      confirmLabel: t('common.delete'),
      onConfirm() {
        dispatch(deleteCheckIn(petId, date));
        showToast({ kind: 'success', message: t('checkIn.deleted') });
        disableDiscardGuard();
        navigation.goBack();
      },
    });
  }

  return { form, saveForm, confirmDelete };
}
