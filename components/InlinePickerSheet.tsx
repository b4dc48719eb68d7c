import { type ComponentType, type ReactNode, useState } from 'react';

import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import type { InlinePickerProps, PickerRequest } from '@/lib/services';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

type Props = {
  title: string;
  request: PickerRequest;
  InlinePicker: ComponentType<InlinePickerProps>;
  onSelect: (value: string) => void;
};

export function InlinePickerSheet({ title, request, InlinePicker, onSelect }: Props): ReactNode {
  const { t, localeTag } = useLocalization();
  const { closeSheet } = useSheet();
  const [value, setValue] = useState(request.value);

  function handleDone(): void {
    closeSheet();
    onSelect(value);
  }

  return (
    <BottomSheet title={title} footer={<Button label={t('common.done')} onPress={handleDone} />}>
      <InlinePicker
        {...request}
        value={value}
        label={title}
        localeTag={localeTag}
        onChange={setValue}
      />
    </BottomSheet>
  );
}
