import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';

import { SCREEN_PADDING } from '@/constants/spacing';

/** A sheet's scrolling content. The focused field stays in view when the keyboard shortens it. */
export function SheetScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  function scrollToFocusedField(): void {
    // Android's ScrollView does this itself.
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.max(0, top + height - viewportHeightRef.current);
        scrollViewRef.current?.scrollTo({ y, animated: false });
      },
    );
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportHeightRef.current = nativeEvent.layout.height;
    scrollToFocusedField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      onLayout={handleLayout}
      onContentSizeChange={scrollToFocusedField}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SCREEN_PADDING } });
