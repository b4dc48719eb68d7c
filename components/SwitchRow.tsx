import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { IconName } from '@/constants/icons';
import type { Theme } from '@/constants/palette';
import { CONTROL_HEIGHT, RADII } from '@/constants/spacing';
import { useStackedLayout } from '@/hooks/useStackedLayout';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

const THUMB_SIZE = 26;
const THUMB_ON_OFFSET = 20;

/** The whole row is the switch, so its touch target is larger than a native switch's. */
export function SwitchRow({ icon, label, description, isOn, onChange }: Props): ReactNode {
  const styles = useThemedStyles(createStyles);
  const isStacked = useStackedLayout();
  const transitionDuration = useReducedMotion() ? 0 : 150;
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={isStacked ? styles.column : styles.row}
    >
      {!isStacked && <Icon name={icon} color="accent" />}
      <Column grow={!isStacked}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {description}
          </AppText>
        )}
      </Column>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: isOn ? THUMB_ON_OFFSET : 0 }],
              transitionProperty: 'transform',
              transitionDuration,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: CONTROL_HEIGHT,
      paddingVertical: 10,
    },
    column: { gap: 8, paddingVertical: 14 },
    track: {
      width: THUMB_SIZE + THUMB_ON_OFFSET + 6,
      padding: 3,
      borderRadius: RADII.pill,
      backgroundColor: colors.inputBorder,
    },
    activeTrack: { backgroundColor: colors.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: RADII.pill,
      backgroundColor: colors.onPrimary,
    },
  });
