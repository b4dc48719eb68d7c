import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FieldError } from '@/components/FieldError';
import { IconCircle } from '@/components/IconCircle';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { Column } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useConfirmation } from '@/hooks/useConfirmation';
import type { ReadFailure } from '@/lib/storage/read-failure';
import { selectReadFailure } from '@/lib/store/storage-slice';
import { continueWithReadableRows, retryStorageRead } from '@/lib/store/thunks/storage';

import { useRawExport } from './useRawExport';

export function RecoveryScreen({ cause }: Pick<ReadFailure, 'cause'>): ReactNode {
  const { t } = useLocalization();
  const store = useAppStore();
  const { requestConfirmation } = useConfirmation();
  const rawExport = useRawExport();
  const [isLoading, setIsLoading] = useState(false);
  const [hasRetryFailed, setHasRetryFailed] = useState(false);

  async function loadData(thunk: ReturnType<typeof retryStorageRead>): Promise<void> {
    setIsLoading(true);
    setHasRetryFailed(false);
    await store.dispatch(thunk);
    setIsLoading(false);
    setHasRetryFailed(selectReadFailure(store.getState()) !== undefined);
  }

  function confirmContinue(): void {
    requestConfirmation({
      title: t('recovery.continueTitle'),
      message: t('recovery.continueMessage'),
      confirmLabel: t('recovery.continueConfirm'),
      confirmVariant: 'primary',
      onConfirm: () =>
        loadData(continueWithReadableRows({ recoveredPetName: t('recovery.recoveredPetName') })),
    });
  }

  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          artwork={<IconCircle icon="shield-alert-outline" tone="fair" size={112} />}
          title={t(`recovery.causes.${cause}.title`)}
          message={t(`recovery.causes.${cause}.message`)}
        />
        <Column gap={8}>
          {hasRetryFailed && (
            <Column align="center">
              <FieldError message={t('recovery.retryFailed')} />
            </Column>
          )}
          <Button
            label={t('common.retry')}
            icon="refresh"
            isBusy={isLoading}
            onPress={() => loadData(retryStorageRead())}
          />
          <Button
            label={t('recovery.export')}
            variant="tonal"
            icon="export-variant"
            isBusy={rawExport.isBusy}
            onPress={rawExport.runAction}
          />
          {cause === 'damaged_rows' && (
            <Button label={t('recovery.continue')} variant="plain" onPress={confirmContinue} />
          )}
        </Column>
      </ScreenBody>
    </Screen>
  );
}
