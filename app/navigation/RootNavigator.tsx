import {
  DefaultTheme,
  NavigationContainer,
  type RouteProp,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useState } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import { selectSettings } from '@/lib/store/settings-slice';

import { CurrentPetProvider } from './CurrentPetContext';
import { CurrentTherapyProvider } from './CurrentTherapyContext';
import { PetTabs } from './PetTabs';
import type { RootStackParamList } from './routes';
import { AlertDetailScreen } from '../alerts/AlertDetailScreen';
import { AlertsScreen } from '../alerts/AlertsScreen';
import { CheckInScreen } from '../check-in/CheckInScreen';
import { QuickCheckInScreen } from '../check-in/QuickCheckInScreen';
import { HistoryScreen } from '../history/HistoryScreen';
import { MeasureChartScreen } from '../insights/MeasureChartScreen';
import { MemorialScreen } from '../memorial/MemorialScreen';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { PetEditorScreen } from '../pets/PetEditorScreen';
import { PetListScreen } from '../pets/PetListScreen';
import { PetProfileScreen } from '../profile/PetProfileScreen';
import { useNotificationResponses } from '../reminders/useNotificationResponses';
import { useReminderFailureToast } from '../reminders/useReminderFailureToast';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SymptomEditorScreen } from '../symptoms/SymptomEditorScreen';
import { JoinScreen } from '../sync/JoinScreen';
import { SyncScreen } from '../sync/SyncScreen';
import { DoseLogScreen } from '../therapies/detail/DoseLogScreen';
import { TherapyDetailScreen } from '../therapies/detail/TherapyDetailScreen';
import { TherapyEditorScreen } from '../therapies/editor/TherapyEditorScreen';
import { WeightHistoryScreen } from '../weight/WeightHistoryScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26 the back swipe starts anywhere by default, where it competes with sliders and charts.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function renderScreenLayout(props: {
  route: RouteProp<RootStackParamList>;
  children: ReactElement;
}): ReactElement {
  const { petId, therapyId }: { petId?: string; therapyId?: string } = props.route.params ?? {};
  if (!petId) return props.children;
  return (
    <CurrentPetProvider petId={petId}>
      {therapyId ? (
        <CurrentTherapyProvider therapyId={therapyId}>{props.children}</CurrentTherapyProvider>
      ) : (
        props.children
      )}
    </CurrentPetProvider>
  );
}

export function RootNavigator(): ReactNode {
  const { colors, scheme } = useTheme();
  const isOnboardingComplete = useAppSelector(
    (state) => selectSettings(state).isOnboardingComplete,
  );
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useNotificationResponses(navigationRef, isReady);
  useReminderFailureToast();

  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        {isOnboardingComplete ? (
          <>
            <Stack.Screen name="PetList" component={PetListScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Sync" component={SyncScreen} />
            <Stack.Screen name="SyncJoin" component={JoinScreen} />
            <Stack.Screen name="PetEditor" component={PetEditorScreen} />
            <Stack.Screen name="Pet" component={PetTabs} />
            <Stack.Screen name="CheckIn" component={CheckInScreen} />
            <Stack.Screen name="QuickCheckIn" component={QuickCheckInScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="MeasureChart" component={MeasureChartScreen} />
            <Stack.Screen name="Alerts" component={AlertsScreen} />
            <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
            <Stack.Screen name="PetProfile" component={PetProfileScreen} />
            <Stack.Screen name="WeightHistory" component={WeightHistoryScreen} />
            <Stack.Screen name="SymptomEditor" component={SymptomEditorScreen} />
            <Stack.Screen name="Memorial" component={MemorialScreen} />
            <Stack.Screen name="TherapyEditor" component={TherapyEditorScreen} />
            <Stack.Screen name="TherapyDetail" component={TherapyDetailScreen} />
            <Stack.Screen name="DoseLog" component={DoseLogScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
