import { DefaultTheme, NavigationContainer, type RouteProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import { selectSettings } from '@/lib/store/settings-slice';

import { CurrentPetProvider } from './CurrentPetContext';
import { PetTabs } from './PetTabs';
import type { RootStackParamList } from './routes';
import { AlertsScreen } from '../alerts/AlertsScreen';
import { CheckInScreen } from '../check-in/CheckInScreen';
import { QuickCheckInScreen } from '../check-in/QuickCheckInScreen';
import { HistoryScreen } from '../history/HistoryScreen';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { PetEditorScreen } from '../pets/PetEditorScreen';
import { PetListScreen } from '../pets/PetListScreen';
import { SettingsScreen } from '../settings/SettingsScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26 the back swipe starts anywhere by default, where it competes with sliders and charts.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function renderScreenLayout(props: {
  route: RouteProp<RootStackParamList>;
  children: ReactElement;
}): ReactElement {
  const petId = props.route.params?.petId;
  if (!petId) return props.children;
  return <CurrentPetProvider petId={petId}>{props.children}</CurrentPetProvider>;
}

export function RootNavigator(): ReactNode {
  const { colors, scheme } = useTheme();
  const isOnboardingComplete = useAppSelector(
    (state) => selectSettings(state).isOnboardingComplete,
  );
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        {isOnboardingComplete ? (
          <>
            <Stack.Screen name="PetList" component={PetListScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="PetEditor" component={PetEditorScreen} />
            <Stack.Screen name="Pet" component={PetTabs} />
            <Stack.Screen name="CheckIn" component={CheckInScreen} />
            <Stack.Screen name="QuickCheckIn" component={QuickCheckInScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Alerts" component={AlertsScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
