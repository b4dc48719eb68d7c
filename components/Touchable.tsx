import { type ReactNode, useRef } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  /** If it returns a promise, further presses are ignored until that settles. */
  onPress: (event: GestureResponderEvent) => unknown;
};

/** A button-role `Pressable` that dims while pressed. */
export function Touchable({ style, onPress, ...pressableProps }: Props): ReactNode {
  const isPressPendingRef = useRef(false);

  // A busy JavaScript thread gets both presses of a double tap before a render can disable the button.
  async function handlePress(event: GestureResponderEvent): Promise<void> {
    if (isPressPendingRef.current) return;
    isPressPendingRef.current = true;
    try {
      await onPress(event);
    } finally {
      isPressPendingRef.current = false;
    }
  }

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
