import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PetAvatar } from '@/components/PetAvatar';
import type { Theme } from '@/constants/palette';
import { RADII } from '@/constants/spacing';
import type { Pet } from '@/data/pet';
import { useThemedStyles } from '@/hooks/useThemedStyles';

/** The pet's photo inside the sun of the app's illustration. */
export function MemorialPortrait({ pet }: { pet: Pet }): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.outerRing}>
      <View style={styles.innerRing}>
        <PetAvatar pet={pet} size={120} />
      </View>
    </View>
  );
}

const createStyles = ({ illustration }: Theme) =>
  StyleSheet.create({
    outerRing: {
      alignSelf: 'center',
      padding: 16,
      borderRadius: RADII.pill,
      backgroundColor: illustration.halo,
    },
    innerRing: { padding: 7, borderRadius: RADII.pill, backgroundColor: illustration.sun },
  });
