import { weakMapMemoize } from '@reduxjs/toolkit';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { APP_VERSION } from '@/constants/app-version';
import { ServicesContext } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { TodayProvider } from '@/contexts/TodayContext';
import type { Services } from '@/lib/services';
import { createAppStore } from '@/lib/store/create-app-store';
import { startReminderScheduler } from '@/lib/store/reminder-scheduler';
import { startSyncScheduler } from '@/lib/store/sync/scheduler';

import { AppContent } from './AppContent';

/** Android can remount the root in the same process. Two stores must never write to one storage. */
const getAppStore = weakMapMemoize(createAppStore);

export function App({ services }: { services: Services }): ReactNode {
  const store = getAppStore(services);

  useEffect(() => startReminderScheduler(store, services), [store, services]);
  useEffect(() => startSyncScheduler(store, services, APP_VERSION), [store, services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <ThemeProvider>
                <TodayProvider>
                  <StatusBar style="auto" />
                  <AppContent />
                </TodayProvider>
              </ThemeProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
