import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/palette';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/spacing';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useStackedLayout } from '@/hooks/useStackedLayout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  message: string;
  title?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  maxFontSizeMultiplier?: number;
};

export function Banner({
  icon,
  message,
  title,
  tone = 'poor',
  action,
  maxFontSizeMultiplier,
}: Props): ReactNode {
  const { tints } = useTheme();
  const isCompact = useCompactLayout();
  const isStacked = useStackedLayout();
  const textProps = { variant: 'secondary', maxFontSizeMultiplier } as const;

  const actionButton = action && (
    <Touchable onPress={() => action.onPress()} style={styles.action}>
      <AppText {...textProps} weight="semibold" color={tone}>
        {action.label}
      </AppText>
    </Touchable>
  );

  return (
    <Row gap={12} style={[styles.banner, { backgroundColor: tints[tone] }]}>
      {!isStacked && <Icon name={icon} color={tone} />}
      <Column grow align="flex-start">
        {title !== undefined && (
          <AppText {...textProps} weight="semibold">
            {title}
          </AppText>
        )}
        <AppText {...textProps}>{message}</AppText>
        {isCompact && actionButton}
      </Column>
      {!isCompact && actionButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 16, paddingVertical: 14, borderRadius: RADII.button },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -6,
    justifyContent: 'center',
  },
});
