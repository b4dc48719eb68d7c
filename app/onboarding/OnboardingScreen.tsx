import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AccentTitle } from '@/components/AccentTitle';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconCircle } from '@/components/IconCircle';
import { Illustration } from '@/components/Illustration';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { Column, Row } from '@/components/Stack';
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
          <Row key={key} gap={12}>
            <IconCircle icon={icon} tone={tone} />
            <Column grow>
              <AppText weight="semibold">{t(`onboarding.${key}.title`)}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {t(`onboarding.${key}.message`)}
              </AppText>
            </Column>
          </Row>
        ))}
      </ScreenBody>
    </Screen>
  );
}
