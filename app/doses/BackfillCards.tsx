import type { ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeadline } from '@/components/CardHeadline';
import { SectionCaption } from '@/components/SectionCaption';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatRelativeDateTime } from '@/lib/i18n/date-text';
import { selectBackfillPrompts } from '@/lib/store/selectors/doses';
import { answerBackfillPrompt } from '@/lib/store/thunks/therapies';

import { useCurrentPet } from '../navigation/CurrentPetContext';

/** Asks whether the doses from before a therapy was entered were given. */
export function BackfillCards(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const time = useCurrentTime();
  const petId = useCurrentPet().id;
  const prompts = useAppSelector((state) => selectBackfillPrompts(state, petId));

  return prompts.map(({ therapy, doses }) => {
    const count = doses.length;
    const boundaryDoses = count === 1 ? doses : [doses[0], doses[count - 1]];
    return (
      <Card key={therapy.id}>
        <SectionCaption icon="history" title={therapy.name} />
        <CardHeadline
          title={t('backfill.title', { count })}
          detail={boundaryDoses
            .map(({ timeMs }) => formatRelativeDateTime(timeMs, time, localization))
            .join(' – ')}
        />
        <ButtonRow>
          <Button
            label={t('backfill.confirm', { count })}
            variant="tonal"
            size="small"
            onPress={() => dispatch(answerBackfillPrompt(therapy.id, true))}
          />
          <Button
            label={t('backfill.dismiss')}
            variant="neutral"
            size="small"
            onPress={() => dispatch(answerBackfillPrompt(therapy.id, false))}
          />
        </ButtonRow>
      </Card>
    );
  });
}
