import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { FloatingTabBar } from '@/components/FloatingTabBar';
import { Screen } from '@/components/Screen';
import type { IconName } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';

import { useCurrentPet } from './CurrentPetContext';
import { PetHeader } from './PetHeader';
import type { PetTabParamList } from './routes';
import { DashboardScreen } from '../dashboard/DashboardScreen';
import { InsightsScreen } from '../insights/InsightsScreen';
import { ReportsScreen } from '../reports/ReportsScreen';
import { TherapiesScreen } from '../therapies/TherapiesScreen';

const Tabs = createBottomTabNavigator<PetTabParamList>();

const TAB_ICONS: Record<keyof PetTabParamList, IconName> = {
  Dashboard: 'paw',
  Insights: 'chart-line',
  Therapies: 'pill',
  Reports: 'file-document-outline',
};

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <FloatingTabBar {...props} iconsByRouteName={TAB_ICONS} />;
}

export function PetTabs(): ReactNode {
  const { t } = useLocalization();
  const { deceasedDate } = useCurrentPet();
  return (
    <Screen>
      <PetHeader />
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tabs.Screen
          name="Dashboard"
          component={DashboardScreen}
          options={{ title: deceasedDate ? t('memorial.tab') : t('dashboard.tab') }}
        />
        <Tabs.Screen
          name="Insights"
          component={InsightsScreen}
          options={{ title: t('insights.tab') }}
        />
        <Tabs.Screen
          name="Therapies"
          component={TherapiesScreen}
          options={{ title: t('therapies.tab') }}
        />
        <Tabs.Screen
          name="Reports"
          component={ReportsScreen}
          options={{ title: t('reports.tab') }}
        />
      </Tabs.Navigator>
    </Screen>
  );
}
