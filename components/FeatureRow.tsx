import type { ReactNode } from 'react';

import type { TonedIcon } from '@/constants/icons';
import { useStackedLayout } from '@/hooks/useStackedLayout';

import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import { Column, Row } from './Stack';

type Props = TonedIcon & { title: string; message: string };

/** Introduces one feature with an icon, a title and a sentence. */
export function FeatureRow({ icon, tone, title, message }: Props): ReactNode {
  const isStacked = useStackedLayout();
  const Layout = isStacked ? Column : Row;
  return (
    <Layout gap={12}>
      <IconCircle icon={icon} tone={tone} />
      <Column grow={!isStacked}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
      </Column>
    </Layout>
  );
}
