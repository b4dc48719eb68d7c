import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useStackedLayout } from '@/hooks/useStackedLayout';

import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  /** Empty while nothing is chosen. */
  valueText: string;
  icon: IconName;
  error?: string;
  onPress: () => void;
  onClear?: () => void;
};

/** Looks like a text field, and opens a picker instead of the keyboard. */
export function PickerField({ label, valueText, icon, error, onPress, onClear }: Props): ReactNode {
  const { t } = useLocalization();
  const placeholder = useStackedLayout() ? '' : label;
  const hasValue = valueText !== '';
  const isClearable = hasValue && onClear !== undefined;

  return (
    <FieldFrame label={label} isLabelFloating={hasValue} error={error}>
      <Touchable
        aria-label={hasValue ? `${label}, ${valueText}` : label}
        onPress={() => onPress()}
        style={[styles.button, !isClearable && styles.padded]}
      >
        <AppText variant="input" color={hasValue ? 'text' : 'textSecondary'}>
          {hasValue ? valueText : placeholder}
        </AppText>
        {!isClearable && <Icon name={icon} />}
      </Touchable>
      {isClearable && (
        <View style={styles.clear}>
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingLeft: 16,
    paddingVertical: 14,
  },
  padded: { paddingRight: 14 },
  clear: { marginRight: 3 },
});
