import type { ReactNode } from 'react';

import { type Choice, ChoiceSheet } from '@/components/ChoiceSheet';
import { ListRow } from '@/components/ListRow';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { type Language, LANGUAGES } from '@/data/settings';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getDeviceLanguage } from '@/lib/i18n/localization';
import { LANGUAGE_NAMES } from '@/lib/i18n/translations';
import { selectSettings, settingsChanged } from '@/lib/store/settings-slice';

export function LanguageRow(): ReactNode {
  const { t, language, deviceLocale } = useLocalization();
  const { openSheet } = useSheet();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  function openLanguageSheet(): void {
    const choices: Choice<Language | undefined>[] = [
      {
        value: undefined,
        label: t('settings.phoneDefault'),
        detail: LANGUAGE_NAMES[getDeviceLanguage(deviceLocale)],
      },
      ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
    ];
    openSheet(
      <ChoiceSheet
        title={t('settings.language')}
        choices={choices}
        selectedValue={settings.language}
        onSelect={(value) => dispatch(settingsChanged({ language: value }))}
      />,
    );
  }

  return (
    <ListRow
      icon="translate"
      label={t('settings.language')}
      value={LANGUAGE_NAMES[language]}
      onPress={openLanguageSheet}
    />
  );
}
