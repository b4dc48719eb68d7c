import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Illustration } from '@/components/Illustration';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { useLocalization } from '@/contexts/LocalizationContext';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen>
      <ScreenBody footer={<Button label={t('common.retry')} icon="refresh" onPress={onRetry} />}>
        <EmptyState
          artwork={<Illustration maxWidth={260} />}
          title={t('crash.title')}
          message={t('crash.message')}
        />
      </ScreenBody>
    </Screen>
  );
}
