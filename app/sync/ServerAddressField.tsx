import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { TextField } from '@/components/TextField';
import { useLocalization } from '@/contexts/LocalizationContext';

export function ServerAddressField(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<{ serverUrl: string }>();
  return (
    <TextField
      control={control}
      name="serverUrl"
      label={t('sync.address.label')}
      keyboardType="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
