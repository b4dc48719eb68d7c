import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import type { Theme } from '@/constants/palette';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Sign } from '@/data/symptom';
import { useThemedStyles } from '@/hooks/useThemedStyles';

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

/** One sign per line, which is quicker to scan in an emergency than wrapping chips. */
export function UrgentSignList({ signs, selectedSigns, onChange }: Props): ReactNode {
  const { t } = useLocalization();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.list}>
      {signs.map((sign) => {
        const isSelected = selectedSigns.includes(sign);
        return (
          <Touchable
            key={sign}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(xor(selectedSigns, [sign]))}
            style={styles.row}
          >
            <Icon name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'} color="poor" />
            <AppText variant="label" weight={isSelected ? 'semibold' : 'regular'}>
              {t(`signs.${sign}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ tints }: Theme) =>
  StyleSheet.create({
    list: {
      paddingHorizontal: 14,
      paddingVertical: 6,
      borderRadius: RADII.row,
      backgroundColor: tints.poor,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: MIN_TOUCH_SIZE,
      paddingVertical: 4,
    },
  });
