import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Column } from './Stack';

type Props = PropsWithChildren<{ artwork: ReactNode; title: string; message: string }>;

/** Centers itself in the free space of a screen. `children` holds the next step. */
export function EmptyState({ artwork, title, message, children }: Props): ReactNode {
  return (
    <Column gap={20} justify="center" style={styles.container}>
      <Column align="center">{artwork}</Column>
      <Column gap={8}>
        <AppText variant="subtitle" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, paddingVertical: 16 } });
