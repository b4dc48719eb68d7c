import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import type { Theme } from '@/constants/palette';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import { MAX_SCORE } from '@/data/check-in';
import { useTheme } from '@/hooks/useTheme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

type Props = {
  label: string;
  /** Null while unanswered. */
  score: number | null;
  /** What a screen reader says for the current score. */
  valueText: string;
  onChange: (score: number) => void;
};

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 6;
const MIDDLE_SCORE = MAX_SCORE / 2;

/** The first step on an unanswered slider selects the middle score, the thumb's initial position. */
export function getSteppedScore(score: number | null, step: 1 | -1): number {
  return score === null ? MIDDLE_SCORE : clamp(score + step, 0, MAX_SCORE);
}

export function ScoreSlider({ label, score, valueText, onChange }: Props): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    onChange(getSteppedScore(score, nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  // The wrapper is the accessibility element, because the native slider announces percentages and
  // has no unanswered state. The track is drawn here, because the native one has a fixed height.
  return (
    <View
      accessible
      // `role="slider"` sets no trait on iOS, so VoiceOver's swipes would not change the score.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={MAX_SCORE}
      aria-valuenow={score ?? MIDDLE_SCORE}
      aria-valuetext={valueText}
      accessibilityActions={[
        { name: 'increment', label: t('checkIn.increase') },
        { name: 'decrement', label: t('checkIn.decrease') },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${((score ?? 0) / MAX_SCORE) * 100}%` }]} />
      </View>
      <View aria-hidden>
        <Slider
          testID="native-slider"
          minimumValue={0}
          maximumValue={MAX_SCORE}
          step={1}
          value={score ?? MIDDLE_SCORE}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor={score === null ? colors.inputBorder : colors.accent}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          onValueChange={onChange}
          onSlidingComplete={onChange}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { justifyContent: 'center' },
    slider: { height: MIN_TOUCH_SIZE },
    track: {
      position: 'absolute',
      left: THUMB_SIZE / 4,
      right: THUMB_SIZE / 4,
      height: TRACK_HEIGHT,
      overflow: 'hidden',
      borderRadius: RADII.pill,
      backgroundColor: colors.divider,
    },
    fill: { height: TRACK_HEIGHT, backgroundColor: colors.accent },
  });
