import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { Share, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button, ButtonRow } from '@/components/Button';
import { FactRow } from '@/components/FactRow';
import { IconLabel } from '@/components/IconLabel';
import type { Theme } from '@/constants/palette';
import { RADII } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useClipboardCopy } from '@/hooks/useClipboardCopy';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { useDefaultServerUrl } from './useDefaultServerUrl';

type Props = { code: string; serverUrl: string };

function PairingCodePanel({ code }: Pick<Props, 'code'>): ReactNode {
  const { t } = useLocalization();
  const styles = useThemedStyles(createStyles);
  const columnCount = useCompactLayout() ? 2 : 4;
  return (
    <View
      accessible
      role="group"
      aria-label={`${t('sync.code.label')}: ${code}`}
      style={styles.panel}
    >
      {chunk(code.split('-'), columnCount).map((groups, rowIndex) => (
        <AppText key={rowIndex} variant="subtitle" align="center" style={styles.codeRow}>
          {groups.join('-')}
        </AppText>
      ))}
    </View>
  );
}

export function InvitationSheet({ code, serverUrl }: Props): ReactNode {
  const { t } = useLocalization();
  const needsAddress = useDefaultServerUrl() === undefined;
  const invitation = needsAddress
    ? t('sync.invite.textWithAddress', { code, address: serverUrl })
    : t('sync.invite.text', { code });

  const copyAction = useClipboardCopy(
    needsAddress ? invitation : code,
    t('sync.invite.copyFailed'),
  );
  const shareAction = useAsyncAction(
    () => Share.share({ message: invitation }),
    t('sync.invite.shareFailed'),
  );

  return (
    <BottomSheet
      title={t('sync.invite.title')}
      message={t('sync.invite.message')}
      footer={
        <ButtonRow>
          <Button
            label={t('common.copy')}
            icon="content-copy"
            variant="tonal"
            onPress={copyAction.runAction}
          />
          <Button
            label={t('sync.invite.share')}
            icon="share-variant-outline"
            onPress={shareAction.runAction}
          />
        </ButtonRow>
      }
    >
      <PairingCodePanel code={code} />
      {needsAddress && <FactRow label={t('sync.address.label')} value={serverUrl} />}
      <IconLabel icon="lock-outline" text={t('sync.invite.warning')} />
    </BottomSheet>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panel: {
      gap: 8,
      paddingHorizontal: 8,
      paddingVertical: 18,
      borderRadius: RADII.row,
      backgroundColor: colors.surfaceMuted,
    },
    codeRow: { letterSpacing: 1 },
  });
