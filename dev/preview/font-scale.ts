import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** The shape of a `forwardRef` component, which `Text` and `TextInput` are in a browser. */
type TextComponent = { render(props: TextProps, ref: unknown): ReactNode };

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (fontSize === undefined || props.allowFontScaling === false) return props;

  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Emulates a phone's text size setting, which React Native Web lacks. Call it before rendering. */
export function emulateFontScale(fontScale: number): void {
  Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
