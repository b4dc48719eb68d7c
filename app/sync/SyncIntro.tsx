import type { ReactNode } from 'react';

import { AccentTitle } from '@/components/AccentTitle';
import { Card } from '@/components/Card';
import { FeatureRow } from '@/components/FeatureRow';
import { Illustration } from '@/components/Illustration';
import { useLocalization } from '@/contexts/LocalizationContext';

const FEATURES = [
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
        {FEATURES.map(({ key, icon, tone }) => (
          <FeatureRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`sync.intro.${key}.title`)}
            message={t(`sync.intro.${key}.message`)}
          />
        ))}
      </Card>
    </>
  );
}
