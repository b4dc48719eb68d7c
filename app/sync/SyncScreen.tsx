import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsPairingLost, selectUsablePairing } from '@/lib/store/selectors/sync';

import { PairingActions } from './PairingActions';
import { SyncIntro } from './SyncIntro';
import { SyncStatusCard } from './SyncStatusCard';
import { useDisableSync } from './useDisableSync';
import { useEnableSync } from './useEnableSync';
import type { ScreenProps } from '../navigation/routes';

export function SyncScreen({ navigation }: ScreenProps<'Sync'>): ReactNode {
  const { t } = useLocalization();
  const pairing = useAppSelector(selectUsablePairing);
  const isPairingLost = useAppSelector(selectIsPairingLost);
  const enableSync = useEnableSync();
  const disableSync = useDisableSync();

  function openJoinScreen(): void {
    navigation.navigate('SyncJoin');
  }

  const setupButtons = isPairingLost ? (
    <Column gap={8}>
      <Button label={t('sync.join.title')} onPress={openJoinScreen} />
      <Button label={t('sync.startAgain')} variant="tonal" onPress={enableSync} />
      <Button label={t('sync.disable.label')} variant="plain" onPress={disableSync} />
    </Column>
  ) : (
    <Column gap={8}>
      <Button label={t('sync.enable')} icon="cloud-outline" onPress={enableSync} />
      <Button label={t('sync.join.title')} variant="tonal" onPress={openJoinScreen} />
    </Column>
  );

  return (
    <Screen>
      <ScreenHeader title={t('sync.title')} />
      <ScreenBody footer={!pairing && setupButtons}>
        {pairing || isPairingLost ? <SyncStatusCard /> : <SyncIntro />}
        {pairing && <PairingActions pairing={pairing} />}
      </ScreenBody>
    </Screen>
  );
}
