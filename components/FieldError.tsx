import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <AppText variant="secondary" color="poor" role="alert" style={styles.error}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: 16 } });
