import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import type { Theme } from '@/constants/palette';
import { SCREEN_PADDING } from '@/constants/spacing';
import { FIXED_LAYOUT_FONT_SCALE } from '@/constants/typography';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { selectHasWriteFailure } from '@/lib/store/storage-slice';
import { flushStorage } from '@/lib/store/thunks/storage';

/** Shows a banner above every screen for as long as a change is not written to storage. */
export function WriteFailureFrame({ children }: PropsWithChildren): ReactNode {
  const { t } = useLocalization();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const hasWriteFailure = useAppSelector(selectHasWriteFailure);
  useAnnouncement(hasWriteFailure ? t('writeFailure.title') : undefined);

  return (
    <View style={styles.frame}>
      {hasWriteFailure && (
        <View role="alert" style={[styles.banner, { marginTop: insets.top }]}>
          <Banner
            icon="content-save-alert-outline"
            title={t('writeFailure.title')}
            message={t('writeFailure.message')}
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            action={{ label: t('common.retry'), onPress: () => dispatch(flushStorage()) }}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={hasWriteFailure ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: { flex: 1, backgroundColor: colors.background },
    banner: { paddingTop: 8, paddingHorizontal: SCREEN_PADDING },
  });
