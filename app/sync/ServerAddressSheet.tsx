import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { createServerUrlSchema } from '@/lib/forms/sync-forms';

import { ServerAddressField } from './ServerAddressField';

export function ServerAddressSheet({
  onSubmit,
}: {
  onSubmit: (serverUrl: string) => void;
}): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { closeSheet } = useSheet();
  const form = useForm({
    defaultValues: { serverUrl: '' },
    resolver: zodResolver(z.object({ serverUrl: createServerUrlSchema(localization) })),
  });

  const submitAddress = form.handleSubmit(({ serverUrl }) => {
    closeSheet();
    onSubmit(serverUrl);
  });

  return (
    <FormSheet
      title={t('sync.address.title')}
      message={t('sync.address.message')}
      isDirty={form.formState.isDirty}
      footer={<Button label={t('sync.enable')} onPress={submitAddress} />}
    >
      <FormProvider {...form}>
        <ServerAddressField />
      </FormProvider>
    </FormSheet>
  );
}
