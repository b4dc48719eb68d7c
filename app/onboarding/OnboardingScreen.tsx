import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AccentTitle } from '@/components/AccentTitle';
import { Button } from '@/components/Button';
import { FeatureRow } from '@/components/FeatureRow';
import { Illustration } from '@/components/Illustration';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { settingsChanged } from '@/lib/store/settings-slice';

const FEATURES = [
  { key: 'checkIn', icon: 'paw', tone: 'good' },
  { key: 'privacy', icon: 'lock-outline', tone: 'info' },
  { key: 'reminders', icon: 'bell-outline', tone: 'medication' },
] as const;

export function OnboardingScreen(): ReactNode {
  const { t } = useLocalization();
  const { notifier } = useServices();
  const dispatch = useAppDispatch();
  const { height } = useWindowDimensions();

  function completeOnboarding(): void {
    dispatch(settingsChanged({ isOnboardingComplete: true }));
  }

  const permissionRequest = useAsyncAction(
    () => notifier.requestPermission().finally(completeOnboarding),
    t('onboarding.requestFailed'),
  );

  return (
    <Screen>
      <ScreenBody
        footer={
          <>
            <Button
              label={t('onboarding.allow')}
              isBusy={permissionRequest.isBusy}
              onPress={permissionRequest.runAction}
            />
            <Button label={t('onboarding.skip')} variant="plain" onPress={completeOnboarding} />
          </>
        }
      >
        <Illustration maxWidth={height < 740 ? 220 : undefined} />
        <AccentTitle markup={t('onboarding.title')} />
        {FEATURES.map(({ key, icon, tone }) => (
          <FeatureRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`onboarding.${key}.title`)}
            message={t(`onboarding.${key}.message`)}
          />
        ))}
      </ScreenBody>
    </Screen>
  );
}
