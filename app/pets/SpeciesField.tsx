import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { TileSelector } from '@/components/TileSelector';
import { SPECIES_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { SPECIES } from '@/data/pet';
import type { PetFormValues } from '@/lib/forms/pet-form';

export function SpeciesField(): ReactNode {
  const { t } = useLocalization();
  const { field } = useController<PetFormValues, 'species'>({
    name: 'species',
    // The weight limit depends on the species.
    rules: { deps: 'weightKg' },
  });
  return (
    <TileSelector
      label={t('petEditor.species')}
      tiles={SPECIES.map((species) => ({
        value: species,
        label: t(`species.${species}`),
        icon: SPECIES_ICONS[species].icon,
      }))}
      selectedValue={field.value}
      onSelect={field.onChange}
    />
  );
}
