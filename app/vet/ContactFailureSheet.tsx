import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { StripedRow } from '@/components/StripedRow';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useClipboardCopy } from '@/hooks/useClipboardCopy';
import type { VetChannel } from '@/lib/forms/vet-contact-form';

type Props = { channel: VetChannel; address: string };

/** Shows the number or email address when no app on the phone can open it. */
export function ContactFailureSheet({ channel, address }: Props): ReactNode {
  const { t } = useLocalization();
  const copyAction = useClipboardCopy(address, t('vet.copyFailed'));

  return (
    <BottomSheet
      title={t(`vet.channels.${channel}.failedTitle`)}
      message={t(`vet.channels.${channel}.failedMessage`)}
      footer={
        <Button label={t('common.copy')} icon="content-copy" onPress={copyAction.runAction} />
      }
    >
      <StripedRow tone="good">
        <AppText variant="subtitle" selectable>
          {address}
        </AppText>
      </StripedRow>
    </BottomSheet>
  );
}
