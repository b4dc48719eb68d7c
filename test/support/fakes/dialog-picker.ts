import type { DateTimePicker, PickerRequest } from '@/lib/services';

export type FakeDialogPicker = Extract<DateTimePicker, { presentation: 'dialog' }> & {
  requests: PickerRequest[];
  /** Sets the value that each dialog returns. Null, the default, is a dismissal. */
  setAnswer(value: string | null): void;
};

export function createFakeDialogPicker(): FakeDialogPicker {
  const requests: PickerRequest[] = [];
  let answer: string | null = null;

  return {
    presentation: 'dialog',
    requests,
    async openDialog(request) {
      requests.push(request);
      return answer;
    },
    setAnswer(value) {
      answer = value;
    },
  };
}
