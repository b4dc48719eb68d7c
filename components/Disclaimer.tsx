import type { ReactNode } from 'react';

import { useLocalization } from '@/contexts/LocalizationContext';

import { AppText } from './AppText';

export function Disclaimer({ align }: { align?: 'center' }): ReactNode {
  const { t } = useLocalization();
  return (
    <AppText variant="caption" color="textSecondary" align={align}>
      {t('common.disclaimer')}
    </AppText>
  );
}
