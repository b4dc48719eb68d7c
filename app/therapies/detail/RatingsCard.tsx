import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EntryRow } from '@/components/EntryRow';
import { ExpandableList } from '@/components/ExpandableList';
import { SectionCaption } from '@/components/SectionCaption';
import { StarRating, StarRatingInput } from '@/components/StarRating';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { playSaveHaptic } from '@/lib/haptics';
import { formatRelativeDate } from '@/lib/i18n/date-text';
import { selectEffectRatings } from '@/lib/store/selectors/therapies';
import { saveEffectRating } from '@/lib/store/thunks/therapy-effects';

import { RatingSheet } from './RatingSheet';
import { useCurrentTherapy } from '../../navigation/CurrentTherapyContext';

export function RatingsCard(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { openSheet } = useSheet();
  const dispatch = useAppDispatch();
  const today = useToday();
  const therapyId = useCurrentTherapy().therapy.id;
  const ratings = useAppSelector((state) => selectEffectRatings(state, therapyId));
  const todayRating = ratings.find(({ date }) => date === today);

  function rateToday(rating: number): void {
    playSaveHaptic();
    dispatch(
      saveEffectRating({ therapyId, date: today, rating, note: todayRating?.note }, todayRating),
    );
  }

  return (
    <Card>
      <SectionCaption icon="star-outline" title={t('ratings.caption')} />
      <StarRatingInput rating={todayRating?.rating ?? 0} onSelect={rateToday} />
      {!todayRating && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('ratings.hint')}
        </AppText>
      )}
      <ExpandableList
        items={[...ratings].reverse()}
        renderItem={(rating) => (
          <EntryRow
            key={rating.id}
            title={formatRelativeDate(rating.date, today, localization)}
            detail={rating.note}
            onPress={() => openSheet(<RatingSheet rating={rating} />)}
          >
            <StarRating rating={rating.rating} />
          </EntryRow>
        )}
      />
    </Card>
  );
}
