import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorToken } from '@/constants/palette';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

type Props = { icon: IconName; text: string; iconColor?: ColorToken };

/** A small icon with a line of secondary text. */
export function IconLabel({ icon, text, iconColor = 'textSecondary' }: Props): ReactNode {
  return (
    <Row gap={6} style={styles.label}>
      <Icon name={icon} size={18} color={iconColor} />
      <AppText variant="secondary" color="textSecondary">
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '100%' } });
