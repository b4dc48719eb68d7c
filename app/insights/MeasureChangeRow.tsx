import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { MEASURE_ICONS } from '@/constants/icons';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Measure } from '@/data/check-in';
import { useStackedLayout } from '@/hooks/useStackedLayout';
import { formatDifference, formatMean } from '@/lib/i18n/insight-text';
import type { MeanChange } from '@/lib/rules/insights/measure-changes';

import { getChangeTone } from './change-tone';

type Props = PropsWithChildren<{ measure: Measure; change: MeanChange; onPress?: () => void }>;

/** A measure's name and its change, with `children` between them. */
export function MeasureChangeRow({ measure, change, onPress, children }: Props): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const isStacked = useStackedLayout();
  const name = t(`measures.${measure}.name`);
  const difference = formatDifference(change, localization);
  const label = t('insights.measures.rowLabel', {
    measure: name,
    difference,
    earlierMean: formatMean(change.earlierMean, localization),
    laterMean: formatMean(change.laterMean, localization),
  });
  const style = isStacked ? styles.stacked : styles.inline;

  const content = (
    <>
      <Row grow={!isStacked}>
        <Icon name={MEASURE_ICONS[measure]} size={18} color="textSecondary" />
        <AppText>{name}</AppText>
      </Row>
      <Row justify="space-between">
        {children}
        <Row gap={0}>
          <View style={styles.badge}>
            <Badge label={difference} tone={getChangeTone(change)} />
          </View>
          {onPress && <Icon name="chevron-right" size={18} color="textSecondary" />}
        </Row>
      </Row>
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={[style, styles.touchable]}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  stacked: { paddingVertical: 4 },
  // The negative margin aligns the chevron's glyph with the card's content edge.
  touchable: { minHeight: MIN_TOUCH_SIZE, marginRight: -6 },
  badge: { minWidth: 48 },
});
