import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconCircle } from '@/components/IconCircle';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { FIXED_LAYOUT_FONT_SCALE } from '@/constants/typography';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { createPairingCodeSchema, createServerUrlSchema } from '@/lib/forms/sync-forms';
import { joinSyncGroup } from '@/lib/store/sync/pairing';
import { getSyncFailure } from '@/lib/store/sync/session';

import { ServerAddressField } from './ServerAddressField';
import { useDefaultServerUrl } from './useDefaultServerUrl';
import type { ScreenProps } from '../navigation/routes';

const EXPLAINED_FAILURES = [
  'unreachable',
  'group_not_found',
  'group_deleted',
  'unexpected_response',
] as const;

export function JoinScreen({ navigation }: ScreenProps<'SyncJoin'>): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const defaultServerUrl = useDefaultServerUrl();
  const previousServerUrl = useAppSelector((state) => state.sync.pairing?.serverUrl);
  const form = useForm({
    defaultValues: { secret: '', serverUrl: defaultServerUrl ?? previousServerUrl ?? '' },
    resolver: zodResolver(
      z.object({
        secret: createPairingCodeSchema(localization),
        serverUrl: createServerUrlSchema(localization),
      }),
    ),
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const disableDiscardGuard = useDiscardGuard(isDirty);
  useAnnouncement(errors.root?.message);

  const joinGroup = form.handleSubmit(async ({ secret, serverUrl }) => {
    try {
      await dispatch(joinSyncGroup(serverUrl, secret));
      disableDiscardGuard();
      if (navigation.isFocused()) navigation.popTo('Sync');
    } catch (error) {
      const failure = EXPLAINED_FAILURES.find((code) => code === getSyncFailure(error)) ?? 'other';
      form.setError('root', { message: t(`sync.join.failures.${failure}`) });
    }
  });

  return (
    <Screen>
      <ScreenHeader title={t('sync.join.title')} />
      <ScreenBody
        footer={
          <Column gap={8}>
            {errors.root?.message && (
              <Banner icon="cloud-alert-outline" message={errors.root.message} />
            )}
            <Button label={t('sync.join.submit')} isBusy={isSubmitting} onPress={joinGroup} />
          </Column>
        }
      >
        <Column gap={12} align="center">
          <IconCircle icon="cellphone-key" tone="good" size={72} />
          <AppText color="textSecondary" align="center">
            {t('sync.join.message')}
          </AppText>
        </Column>
        <TextField
          control={form.control}
          name="secret"
          label={t('sync.code.label')}
          multiline
          maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          submitBehavior="blurAndSubmit"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        {!defaultServerUrl && (
          <FormProvider {...form}>
            <ServerAddressField />
          </FormProvider>
        )}
        <AppText variant="secondary" color="textSecondary">
          {t('sync.join.mergeNote')}
        </AppText>
      </ScreenBody>
    </Screen>
  );
}
