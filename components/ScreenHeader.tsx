import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '@/constants/spacing';
import { PINNED_FONT_SCALE } from '@/constants/typography';
import { useLocalization } from '@/contexts/LocalizationContext';

import { AppText } from './AppText';
import { getFontScaleLimit } from './font-scale-limit';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

type Props = PropsWithChildren<{
  /** Omit it to put `children` in the center instead. */
  title?: string;
  /** Forms close; other screens go back. */
  exitAction?: 'back' | 'close';
  trailing?: ReactNode;
}>;

/** The space that a button takes on each side of the title. */
const SIDE_WIDTH = SCREEN_PADDING + MIN_TOUCH_SIZE + 8;

export function ScreenHeader({ title, exitAction = 'back', trailing, children }: Props): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const titleWidth = useWindowDimensions().width - 2 * SIDE_WIDTH;
  return (
    <Row style={styles.header}>
      <IconButton
        icon={exitAction === 'back' ? 'chevron-left' : 'close'}
        label={t(`common.${exitAction}`)}
        onPress={navigation.goBack}
      />
      <Column grow>
        {title === undefined ? (
          children
        ) : (
          <AppText
            variant="heading"
            align="center"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={Math.min(
              PINNED_FONT_SCALE,
              getFontScaleLimit(title, 'heading', titleWidth),
            )}
          >
            {title}
          </AppText>
        )}
      </Column>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_PADDING, paddingTop: 10, paddingBottom: 8 },
  trailing: { flexDirection: 'row', justifyContent: 'flex-end', gap: 8, minWidth: MIN_TOUCH_SIZE },
});
