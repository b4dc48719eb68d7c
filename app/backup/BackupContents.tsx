import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { PetAvatar } from '@/components/PetAvatar';
import { Column, Row } from '@/components/Stack';
import { StatTiles } from '@/components/StatTiles';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Backup } from '@/lib/storage/backup/backup-file';
import type { BackupSummary } from '@/lib/storage/backup/backup-summary';

type Props = { summary: BackupSummary; photos: Backup['photos'] };

const COUNTED_TABLES = ['checkIns', 'therapies', 'doseLogs'] as const;

export function BackupContents({ summary, photos }: Props): ReactNode {
  const { t, formatNumber } = useLocalization();
  return (
    <>
      <Column gap={8}>
        {summary.pets.map(({ id, name, species, breed, photoUri }) => {
          const base64 = photoUri && photos[photoUri];
          return (
            <Row key={id} gap={12}>
              <PetAvatar
                pet={{ species }}
                size={44}
                temporaryUri={base64 && `data:image/jpeg;base64,${base64}`}
              />
              <Column grow>
                <AppText weight="semibold" numberOfLines={2}>
                  {name}
                </AppText>
                <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
                  {breed ?? t(`species.${species}`)}
                </AppText>
              </Column>
            </Row>
          );
        })}
      </Column>
      <StatTiles
        tiles={COUNTED_TABLES.map((table) => {
          const count = summary.recordCounts[table] ?? 0;
          return { value: formatNumber(count), label: t(`backup.counts.${table}`, { count }) };
        })}
      />
    </>
  );
}
