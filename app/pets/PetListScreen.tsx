import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AccentTitle } from '@/components/AccentTitle';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import {
  FLOATING_ACTION_BUTTON_SIZE,
  FloatingActionButton,
} from '@/components/FloatingActionButton';
import { IconButton } from '@/components/IconButton';
import { Illustration } from '@/components/Illustration';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { Column, Row } from '@/components/Stack';
import { SCREEN_PADDING } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { useScrollContentStyle } from '@/hooks/useScrollContentStyle';
import { selectLivingPets, selectPets } from '@/lib/store/selectors/pets';

import { PetCard } from './PetCard';
import { RestoreButton } from '../backup/RestoreButton';
import { MemorialSection } from '../memorial/MemorialSection';
import type { ScreenProps } from '../navigation/routes';

export function PetListScreen({ navigation }: ScreenProps<'PetList'>): ReactNode {
  const { t, formatDate } = useLocalization();
  const today = useToday();
  const contentStyle = useScrollContentStyle();
  const pets = useAppSelector(selectLivingPets);
  const hasPets = useAppSelector((state) => selectPets(state).length > 0);

  function openPetEditor(): void {
    navigation.navigate('PetEditor');
  }

  return (
    <Screen>
      <Row style={styles.header}>
        <Column grow>
          <AppText variant="secondary" color="textSecondary">
            {upperFirst(formatDate(today, 'long'))}
          </AppText>
          <AccentTitle markup={hasPets ? t('petList.title') : t('petList.welcomeTitle')} />
        </Column>
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      {hasPets ? (
        <>
          <FlatList
            data={pets}
            renderItem={({ item }) => <PetCard pet={item} />}
            ListFooterComponent={<MemorialSection />}
            ListFooterComponentStyle={styles.listFooter}
            contentContainerStyle={contentStyle}
            showsVerticalScrollIndicator={false}
          />
          <FloatingActionButton label={t('petList.addPet')} onPress={openPetEditor} />
        </>
      ) : (
        <ScreenBody
          footer={
            <>
              <Button label={t('petList.addFirstPet')} icon="plus" onPress={openPetEditor} />
              <RestoreButton />
            </>
          }
        >
          <EmptyState
            artwork={<Illustration />}
            title={t('petList.emptyTitle')}
            message={t('petList.emptyMessage')}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_PADDING, paddingTop: 14, paddingBottom: 8 },
  listFooter: { paddingBottom: FLOATING_ACTION_BUTTON_SIZE },
});
