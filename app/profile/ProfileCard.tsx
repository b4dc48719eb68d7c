import type { PropsWithChildren, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SectionCaption } from '@/components/SectionCaption';
import type { IconName } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';

type Props = PropsWithChildren<{
  icon: IconName;
  title: string;
  /** Shown while there are no `children`. */
  emptyMessage: string;
  onEdit: () => void;
}>;

export function ProfileCard({ icon, title, emptyMessage, onEdit, children }: Props): ReactNode {
  const { t } = useLocalization();
  const label = children ? t('common.edit') : t('common.add');
  return (
    <Card>
      <SectionCaption
        icon={icon}
        title={title}
        action={{
          label,
          accessibilityLabel: `${label}: ${title}`,
          icon: children ? undefined : 'plus',
          onPress: onEdit,
        }}
      />
      {children || <AppText color="textSecondary">{emptyMessage}</AppText>}
    </Card>
  );
}
