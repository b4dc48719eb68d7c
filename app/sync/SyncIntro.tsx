import type { ReactNode } from 'react';

import { AccentTitle } from '@/components/AccentTitle';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { Illustration } from '@/components/Illustration';
import { Column, Row } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';

const BENEFITS = [
  { key: 'shared', icon: 'pill', tone: 'medication' },
  { key: 'private', icon: 'lock-outline', tone: 'good' },
  { key: 'noAccount', icon: 'cellphone-key', tone: 'info' },
] as const;

export function SyncIntro(): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      <Illustration maxWidth={350} />
      <AccentTitle markup={t('sync.intro.title')} />
      <Card>
        {BENEFITS.map(({ key, icon, tone }) => (
          <Row key={key} gap={14} align="flex-start">
            <IconCircle icon={icon} tone={tone} />
            <Column grow gap={2}>
              <AppText weight="semibold">{t(`sync.intro.${key}.title`)}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {t(`sync.intro.${key}.message`)}
              </AppText>
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}
