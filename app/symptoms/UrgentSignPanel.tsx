import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { Theme } from '@/constants/palette';
import { RADII } from '@/constants/spacing';
import { PINNED_FONT_SCALE } from '@/constants/typography';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { useCurrentPet } from '../navigation/CurrentPetContext';
import { EmergencyCallButton } from '../vet/EmergencyCallButton';
import { useVetContact } from '../vet/useVetContact';

export function UrgentSignPanel(): ReactNode {
  const { t } = useLocalization();
  const styles = useThemedStyles(createStyles);
  const { callVet } = useVetContact(useCurrentPet());
  const message = t('symptoms.urgentAdvice');
  useAnnouncement(message);

  return (
    <View style={styles.panel}>
      <AppText
        variant="label"
        weight="semibold"
        color="poor"
        align="center"
        role="alert"
        maxFontSizeMultiplier={PINNED_FONT_SCALE}
      >
        {message}
      </AppText>
      <Button label={t('vet.channels.phone.action')} icon="phone" size="small" onPress={callVet} />
      <EmergencyCallButton variant="surface" />
    </View>
  );
}

const createStyles = ({ tints }: Theme) =>
  StyleSheet.create({
    panel: {
      gap: 8,
      marginBottom: 6,
      padding: 12,
      borderRadius: RADII.row,
      backgroundColor: tints.poor,
    },
  });
