import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/palette';
import { RADII } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

type Props = { label: string; tone: Tone; icon?: IconName };

export function Badge({ label, tone, icon }: Props): ReactNode {
  const { tints } = useTheme();
  return (
    <Row gap={4} justify="center" style={[styles.badge, { backgroundColor: tints[tone] }]}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <AppText variant="caption" weight="semibold" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 40,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.button,
  },
});
