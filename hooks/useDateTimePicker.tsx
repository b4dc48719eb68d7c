import { InlinePickerSheet } from '@/components/InlinePickerSheet';
import { useServices } from '@/contexts/ServicesContext';
import { useSheet } from '@/contexts/SheetContext';
import type { PickerRequest } from '@/lib/services';

type PickerOptions = PickerRequest & { title: string; onSelect: (value: string) => void };

/** Returns a function that opens the platform's date or time picker. */
export function useDateTimePicker(): (options: PickerOptions) => Promise<void> {
  const { dateTimePicker } = useServices();
  const { openSheet } = useSheet();

  return async ({ title, onSelect, ...request }) => {
    if (dateTimePicker.presentation === 'dialog') {
      const value = await dateTimePicker.openDialog(request);
      if (value !== null) onSelect(value);
      return;
    }
    openSheet(
      <InlinePickerSheet
        title={title}
        request={request}
        InlinePicker={dateTimePicker.InlinePicker}
        onSelect={onSelect}
      />,
    );
  };
}
