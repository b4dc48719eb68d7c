import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { LocalizationProvider } from '@/contexts/LocalizationContext';
import { SheetProvider } from '@/contexts/SheetContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSettings } from '@/lib/store/settings-slice';
import { selectReadFailure, selectStorageStatus } from '@/lib/store/storage-slice';

import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './recovery/ErrorBoundary';
import { RecoveryScreen } from './recovery/RecoveryScreen';
import { WriteFailureFrame } from './recovery/WriteFailureFrame';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until fonts and stored data are loaded. */
export function AppContent(): ReactNode {
  const areFontsReady = useAppFonts();
  const storageStatus = useAppSelector(selectStorageStatus);
  const readFailure = useAppSelector(selectReadFailure);
  const language = useAppSelector((state) => selectSettings(state).language);
  const weightUnit = useAppSelector((state) => selectSettings(state).weightUnit);
  const isReady = areFontsReady && storageStatus !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <LocalizationProvider language={language} weightUnit={weightUnit}>
      <ErrorBoundary>
        <ToastProvider>
          <SheetProvider>
            {readFailure ? (
              <RecoveryScreen cause={readFailure.cause} />
            ) : (
              <WriteFailureFrame>
                <RootNavigator />
              </WriteFailureFrame>
            )}
          </SheetProvider>
        </ToastProvider>
      </ErrorBoundary>
    </LocalizationProvider>
  );
}
