import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText variant="secondary" color="poor" role="alert" style={styles.error}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: 16 } });
