import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Theme } from '@/constants/palette';
import { SCREEN_PADDING, SECTION_GAP } from '@/constants/spacing';
import { useScrollContentStyle } from '@/hooks/useScrollContentStyle';
import { useThemedStyles } from '@/hooks/useThemedStyles';

type Props = PropsWithChildren<{
  /** Actions that stay visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}>;

/** Room below the caret for the rest of the focused field and its error text. */
const CARET_CLEARANCE = 48;

export function ScreenBody({ footer, children }: Props): ReactNode {
  const styles = useThemedStyles(createStyles);
  const contentStyle = useScrollContentStyle();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[contentStyle, footer ? styles.aboveFooter : null]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ paddingBottom: insets.bottom }}
        >
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    aboveFooter: { paddingBottom: SECTION_GAP },
    footer: {
      gap: 4,
      paddingTop: 10,
      paddingBottom: 14,
      paddingHorizontal: SCREEN_PADDING,
      backgroundColor: colors.background,
    },
  });
