import range from 'lodash/range';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import { MAX_RATING } from '@/data/therapy-effects';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

const RATINGS = range(1, MAX_RATING + 1);

export function StarRating({ rating }: { rating: number }): ReactNode {
  const { t } = useLocalization();
  return (
    <Row gap={0} role="img" aria-label={t('ratings.stars', { rating })}>
      {RATINGS.map((value) => (
        <Icon key={value} name={value <= rating ? 'star' : 'star-outline'} size={18} color="star" />
      ))}
    </Row>
  );
}

type InputProps = { /** 0 while unrated. */ rating: number; onSelect: (rating: number) => void };

export function StarRatingInput({ rating, onSelect }: InputProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Row gap={0} role="radiogroup" aria-label={t('ratings.caption')}>
      {RATINGS.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === rating}
          aria-label={t('ratings.stars', { rating: value })}
          onPress={() => onSelect(value)}
          style={styles.star}
        >
          <Icon name={value <= rating ? 'star' : 'star-outline'} size={38} color="star" />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
