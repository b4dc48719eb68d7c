import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { FloatingTabBar } from '@/components/FloatingTabBar';
import { Screen } from '@/components/Screen';
import type { IconName } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';

import { PetHeader } from './PetHeader';
import type { PetTabParamList } from './routes';
import { DashboardScreen } from '../dashboard/DashboardScreen';
import { TherapiesScreen } from '../therapies/TherapiesScreen';

const Tabs = createBottomTabNavigator<PetTabParamList>();

const TAB_ICONS: Record<keyof PetTabParamList, IconName> = {
  Dashboard: 'paw',
  Therapies: 'pill',
};

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <FloatingTabBar {...props} iconsByRouteName={TAB_ICONS} />;
}

export function PetTabs(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen>
      <PetHeader />
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tabs.Screen
          name="Dashboard"
          component={DashboardScreen}
          options={{ title: t('dashboard.tab') }}
        />
        <Tabs.Screen
          name="Therapies"
          component={TherapiesScreen}
          options={{ title: t('therapies.tab') }}
        />
      </Tabs.Navigator>
    </Screen>
  );
}
