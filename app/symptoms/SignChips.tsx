import xor from 'lodash/xor';
import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Sign } from '@/data/symptom';

type Props = { signs: Sign[]; selectedSigns: Sign[]; onChange: (selectedSigns: Sign[]) => void };

export function SignChips({ signs, selectedSigns, onChange }: Props): ReactNode {
  const { t } = useLocalization();
  return (
    <Row wrap>
      {signs.map((sign) => (
        <Chip
          key={sign}
          role="checkbox"
          label={t(`signs.${sign}`)}
          isSelected={selectedSigns.includes(sign)}
          onPress={() => onChange(xor(selectedSigns, [sign]))}
        />
      ))}
    </Row>
  );
}
