import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/** Covers its parent briefly, so that the second tap of a double tap cannot press what the first opened. */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isActive) return null;
  return <View testID="double-tap-guard" style={StyleSheet.absoluteFill} collapsable={false} />;
}
