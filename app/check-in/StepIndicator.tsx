import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { TabList } from '@/components/TabList';
import { Touchable } from '@/components/Touchable';
import { MEASURE_ICONS } from '@/constants/icons';
import type { Theme } from '@/constants/palette';
import { MIN_TOUCH_SIZE, RADII, SCREEN_PADDING } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import { type Measure, MEASURES } from '@/data/check-in';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { CheckInFormValues } from '@/lib/forms/check-in-form';
import { formatSpokenScore } from '@/lib/i18n/score-text';

type Props = { stepIndex: number; onSelect: (stepIndex: number) => void };
type StepTabProps = { measure: Measure; isSelected: boolean; onPress: () => void };

function StepTab({ measure, isSelected, onPress }: StepTabProps): ReactNode {
  const { t } = useLocalization();
  const styles = useThemedStyles(createStyles);
  const size = useCompactLayout() ? 38 : MIN_TOUCH_SIZE;
  const { control } = useFormContext<CheckInFormValues>();
  const score = useWatch({ control, name: `scores.${measure}` });
  const unselectedColor = score === null ? 'textSecondary' : 'good';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${t(`measures.${measure}.name`)}: ${formatSpokenScore(measure, score, t)}`}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.circle,
          { width: size, height: size },
          score !== null && styles.answered,
          isSelected && styles.selected,
        ]}
      >
        <Icon
          name={MEASURE_ICONS[measure]}
          size={20}
          color={isSelected ? 'onPrimary' : unselectedColor}
        />
      </View>
      {score !== null && (
        <View style={styles.checkMark}>
          <Icon name="check-circle" size={14} color="accent" />
        </View>
      )}
    </Touchable>
  );
}

export function StepIndicator({ stepIndex, onSelect }: Props): ReactNode {
  const styles = useThemedStyles(createStyles);
  const paddingHorizontal = useCompactLayout() ? 6 : SCREEN_PADDING;
  return (
    <TabList style={[styles.list, { paddingHorizontal }]}>
      {MEASURES.map((measure, index) => (
        <StepTab
          key={measure}
          measure={measure}
          isSelected={index === stepIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </TabList>
  );
}

const createStyles = ({ colors, tints }: Theme) =>
  StyleSheet.create({
    list: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingTop: 8,
      paddingBottom: 12,
    },
    tab: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceMuted,
    },
    checkMark: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      width: 16,
      height: 16,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.background,
    },
    answered: { backgroundColor: tints.good },
    selected: { backgroundColor: colors.primary },
  });
