import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useStackedLayout } from '@/hooks/useStackedLayout';
import { useTheme } from '@/hooks/useTheme';
import { formatTherapyMarker } from '@/lib/i18n/insight-text';
import type { TherapyMarker } from '@/lib/rules/insights/therapy-markers';

import { AppText } from '../AppText';
import { Column, Row } from '../Stack';
import { type MarkerGroup, PIN_SIZE } from './marker-groups';

type Props = { groups: MarkerGroup[] };

/** A therapy start that is a chart's only marker is named in place, without a pin or a legend. */
function findSingleStart(groups: MarkerGroup[]): TherapyMarker | undefined {
  const markers = groups.flatMap((group) => group.markers);
  return markers.length === 1 && markers[0].type === 'start' ? markers[0] : undefined;
}

function MarkerPin({ index, style }: { index: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const { tints } = useTheme();
  return (
    <View style={[styles.pin, { backgroundColor: tints.medication }, style]}>
      <AppText variant="axis" weight="semibold" color="medication" maxFontSizeMultiplier={1}>
        {index + 1}
      </AppText>
    </View>
  );
}

/** The strip above the plot that labels the marker lines. */
export function ChartMarkerLabels({ groups, width }: Props & { width: number }): ReactNode {
  if (groups.length === 0) return null;

  const singleStart = findSingleStart(groups);
  if (singleStart) {
    return (
      <Row gap={0}>
        <View style={{ flex: groups[0].x }} />
        <AppText variant="caption" weight="medium" color="medication">
          {singleStart.therapy.name}
        </AppText>
        <View style={{ flex: width - groups[0].x }} />
      </Row>
    );
  }

  return (
    <View style={{ height: PIN_SIZE }}>
      {groups.map(({ x }, index) => (
        <MarkerPin key={x} index={index} style={{ position: 'absolute', left: x - PIN_SIZE / 2 }} />
      ))}
    </View>
  );
}

/** Lists the markers of each pin. A screen reader gets the same from the chart's summary. */
export function ChartMarkerLegend({ groups }: Props): ReactNode {
  const localization = useLocalization();
  const isStacked = useStackedLayout();
  if (groups.length === 0 || findSingleStart(groups)) return null;

  return (
    <Column gap={4} style={styles.legend}>
      {groups.map(({ x, markers }, index) => (
        <Row key={x} align="flex-start">
          <MarkerPin index={index} />
          <Column grow gap={4}>
            {markers.map((marker) => (
              <View key={marker.therapy.id + marker.date} style={!isStacked && styles.inlineEntry}>
                <AppText variant="caption">{formatTherapyMarker(marker, localization)}</AppText>
                <AppText variant="caption" color="textSecondary" style={styles.date}>
                  {localization.formatDate(marker.date, 'short')}
                </AppText>
              </View>
            ))}
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  legend: { paddingTop: 10 },
  inlineEntry: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  date: { flexShrink: 0 },
});
