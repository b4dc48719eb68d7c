import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FactRow } from '@/components/FactRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionCaption } from '@/components/SectionCaption';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { useToast } from '@/contexts/ToastContext';
import type { Pairing } from '@/data/sync';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { deleteCloudCopy, readPairingCode } from '@/lib/store/sync/pairing';

import { InvitationSheet } from './InvitationSheet';
import { useDefaultServerUrl } from './useDefaultServerUrl';
import { useDisableSync } from './useDisableSync';

export function PairingActions({ pairing }: { pairing: Pairing }): ReactNode {
  const { t } = useLocalization();
  const { openSheet } = useSheet();
  const { requestConfirmation } = useConfirmation();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const defaultServerUrl = useDefaultServerUrl();
  const disableSync = useDisableSync();

  const invitation = useAsyncAction(async () => {
    const code = await dispatch(readPairingCode(pairing));
    openSheet(<InvitationSheet code={code} serverUrl={pairing.serverUrl} />);
  }, t('sync.invite.readFailed'));

  const deletion = useAsyncAction(async () => {
    await dispatch(deleteCloudCopy(pairing));
    showToast({ kind: 'success', message: t('sync.deleteCopy.done') });
  }, t('sync.deleteCopy.failed'));

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('sync.deleteCopy.title'),
      message: t('sync.deleteCopy.message'),
      confirmLabel: t('common.delete'),
      onConfirm: deletion.runAction,
    });
  }

  return (
    <>
      <SectionCaption icon="cellphone" title={t('sync.phones')} />
      <ListGroup>
        <ListRow
          icon="cellphone-key"
          label={t('sync.invite.title')}
          isBusy={invitation.isBusy}
          onPress={invitation.runAction}
        />
        <ListRow icon="cloud-off-outline" label={t('sync.disable.label')} onPress={disableSync} />
      </ListGroup>
      {pairing.serverUrl !== defaultServerUrl && (
        <FactRow label={t('sync.address.label')} value={pairing.serverUrl} />
      )}
      <AppText variant="secondary" color="textSecondary">
        {t('sync.privacy')}
      </AppText>
      <Button
        label={t('sync.deleteCopy.label')}
        icon="trash-can-outline"
        variant="destructive"
        isBusy={deletion.isBusy}
        onPress={confirmDeletion}
      />
    </>
  );
}
