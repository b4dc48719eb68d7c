import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Theme } from '@/constants/palette';
import { SCREEN_PADDING, SECTION_GAP } from '@/constants/spacing';
import { useScrollContentStyle } from '@/hooks/useScrollContentStyle';
import { useStackedLayout } from '@/hooks/useStackedLayout';
import { useThemedStyles } from '@/hooks/useThemedStyles';

type Props = PropsWithChildren<{
  /** Actions pinned above the keyboard. With very large text, they scroll with the content. */
  footer?: ReactNode;
  /** Shown above `footer`, and pinned at every text size. */
  urgentNotice?: ReactNode;
}>;

/** Space below the caret for the rest of the focused field and its error text. */
const CARET_BOTTOM_MARGIN = 48;

export function ScreenBody({ footer, urgentNotice, children }: Props): ReactNode {
  const styles = useThemedStyles(createStyles);
  const contentStyle = useScrollContentStyle();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isStacked = useStackedLayout();
  const hasPinnedFooter = Boolean(urgentNotice || (footer && !isStacked));

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={(hasPinnedFooter ? footerHeight : 0) + CARET_BOTTOM_MARGIN}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[contentStyle, hasPinnedFooter && styles.aboveFooter]}
      >
        {children}
        {footer && isStacked && <View style={styles.scrollingFooter}>{footer}</View>}
      </KeyboardAwareScrollView>
      {hasPinnedFooter && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ paddingBottom: insets.bottom }}
        >
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {urgentNotice}
            {!isStacked && footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    aboveFooter: { paddingBottom: SECTION_GAP },
    scrollingFooter: { gap: 4, marginTop: 'auto' },
    footer: {
      gap: 4,
      paddingTop: 10,
      paddingBottom: 14,
      paddingHorizontal: SCREEN_PADDING,
      backgroundColor: colors.background,
    },
  });
