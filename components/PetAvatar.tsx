import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPECIES_ICONS } from '@/constants/icons';
import { useServices } from '@/contexts/ServicesContext';
import type { Pet } from '@/data/pet';

import { IconCircle } from './IconCircle';

type Props = {
  pet: Pick<Pet, 'species' | 'photoUri'>;
  size: number;
  /** A picked photo that is not stored yet. It is shown instead of `pet.photoUri`. */
  temporaryUri?: string;
};

/** The species icon renders behind the photo, as the fallback for a photo that fails to load. */
export function PetAvatar({ pet, size, temporaryUri }: Props): ReactNode {
  const { photos } = useServices();
  const uri = temporaryUri || (pet.photoUri && photos.resolvePhotoUri(pet.photoUri));
  return (
    <View>
      <IconCircle {...SPECIES_ICONS[pet.species]} size={size} />
      {uri ? (
        <Image
          testID="pet-photo"
          accessibilityLabel=""
          source={{ uri }}
          contentFit="cover"
          style={[StyleSheet.absoluteFill, { borderRadius: size / 2 }]}
        />
      ) : null}
    </View>
  );
}
