import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** `tablist` and `tab` set no trait on iOS. VoiceOver takes the children of a `tabbar` as tabs. */
const ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

export function TabList(viewProps: ViewProps): ReactNode {
  return <View collapsable={false} {...ROLE_PROPS} {...viewProps} />;
}
