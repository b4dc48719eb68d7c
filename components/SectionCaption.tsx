import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorToken } from '@/constants/palette';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { useStackedLayout } from '@/hooks/useStackedLayout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

type CaptionAction = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  accessibilityLabel?: string;
};

type Props = {
  icon: IconName;
  title: string;
  color?: ColorToken;
  /** Text at the trailing edge. */
  detail?: string;
  action?: CaptionAction;
};

/** The icon and caption at the top of a card or a section. */
export function SectionCaption({
  icon,
  title,
  color = 'accent',
  detail,
  action,
}: Props): ReactNode {
  const isStacked = useStackedLayout();
  return (
    <Row wrap justify="space-between" style={isStacked && styles.stacked}>
      <Row gap={6} style={styles.title}>
        <Icon name={icon} size={17} color={color} />
        <AppText variant="secondary" weight="medium" color={color} role="heading">
          {title}
        </AppText>
      </Row>
      {detail !== undefined && (
        <AppText variant="secondary" weight="medium" color="textSecondary">
          {detail}
        </AppText>
      )}
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
          style={[styles.action, isStacked && styles.stackedAction]}
        >
          <AppText variant="secondary" weight="medium" color="accent">
            {action.label}
          </AppText>
          <Icon name={action.icon ?? 'chevron-right'} size={17} color="accent" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '100%' },
  // The negative margins keep the full touch target from making the caption taller.
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -12,
    marginLeft: 'auto',
    marginRight: -8,
    paddingHorizontal: 8,
  },
  stacked: { rowGap: 0 },
  stackedAction: { marginVertical: 0 },
});
