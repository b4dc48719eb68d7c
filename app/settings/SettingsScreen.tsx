import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionCaption } from '@/components/SectionCaption';
import { APP_VERSION } from '@/constants/app-version';
import { useLocalization } from '@/contexts/LocalizationContext';

import { CurrencyRow } from './CurrencyRow';
import { DataSection } from './DataSection';
import { LanguageRow } from './LanguageRow';
import { ProjectionRow } from './ProjectionRow';
import { RemindersSection } from './RemindersSection';
import { WeightUnitRow } from './WeightUnitRow';

export function SettingsScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScreenBody>
        <SectionCaption icon="tune" title={t('settings.preferences')} />
        <ListGroup>
          <LanguageRow />
          <CurrencyRow />
          <WeightUnitRow />
          <ProjectionRow />
        </ListGroup>
        <RemindersSection />
        <DataSection />
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          style={{ marginTop: 'auto' }}
        >
          {t('settings.version', { version: APP_VERSION })}
        </AppText>
      </ScreenBody>
    </Screen>
  );
}
