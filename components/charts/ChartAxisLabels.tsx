import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FIXED_LAYOUT_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import type { ValueAxis } from '@/lib/rules/insights/chart-axis';
import { addDays, countDaysBetween } from '@/lib/rules/time/calendar-date';

import { AppText } from '../AppText';
import { type ChartGeometry, PLOT_HEIGHT } from './chart-geometry';

export const X_AXIS_HEIGHT = 22;

type Props = {
  geometry: ChartGeometry;
  /** The last date with data. A projection extends the geometry's range past it. */
  endDate: string;
};

const LABEL_WIDTH = 100;
const MIN_MIDDLE_LABEL_X = 84;
const DAYS_PER_YEAR = 365;
const Y_LABEL_GAP = 8;
/** Enough for one digit of an axis label at `FIXED_LAYOUT_FONT_SCALE`. */
const DIGIT_WIDTH = 9;

export function getYAxisWidth({ ticks }: ValueAxis): number {
  return Y_LABEL_GAP + DIGIT_WIDTH * Math.max(...ticks.map((tick) => String(tick).length));
}

function AxisLabel({ style, ...textProps }: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText
      variant="axis"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      style={[styles.label, style]}
      {...textProps}
    />
  );
}

/** Native text around the plot, which shares the app's fonts and text scaling. */
export function ChartAxisLabels({ geometry, endDate }: Props): ReactNode {
  const { t, formatDate, formatNumber } = useLocalization();
  const today = useToday();
  const { axis, range, getX, getY } = geometry;
  const dayCount = countDaysBetween(range.startDate, endDate);
  const middleDate = addDays(range.startDate, Math.round(dayCount / 2));
  const needsYear = dayCount >= DAYS_PER_YEAR;

  function formatAxisDate(date: string): string {
    return date === today ? t('dates.today') : formatDate(date, needsYear ? 'withYear' : 'short');
  }

  function renderCenteredLabel(date: string): ReactNode {
    return (
      <AxisLabel align="center" style={{ left: getX(date) - LABEL_WIDTH / 2 }}>
        {formatAxisDate(date)}
      </AxisLabel>
    );
  }

  return (
    <>
      {axis.ticks.map((tick) => (
        <AxisLabel
          key={tick}
          align="right"
          style={{
            left: -getYAxisWidth(axis),
            width: getYAxisWidth(axis) - Y_LABEL_GAP,
            top: getY(tick) - TEXT_VARIANTS.axis.lineHeight / 2,
          }}
        >
          {formatNumber(tick)}
        </AxisLabel>
      ))}
      <AxisLabel style={{ left: 0 }}>{formatAxisDate(range.startDate)}</AxisLabel>
      {dayCount > 3 &&
        !needsYear &&
        getX(middleDate) >= MIN_MIDDLE_LABEL_X &&
        renderCenteredLabel(middleDate)}
      {endDate === range.endDate ? (
        <AxisLabel align="right" style={{ right: 0 }}>
          {formatAxisDate(endDate)}
        </AxisLabel>
      ) : (
        renderCenteredLabel(endDate)
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: PLOT_HEIGHT + 6, width: LABEL_WIDTH, pointerEvents: 'none' },
});
