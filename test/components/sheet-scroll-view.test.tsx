import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';

import { SheetScrollView } from '@/components/SheetScrollView';

test('scrolls to the bottom of the focused field when the keyboard shortens the sheet', () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(20, 400, 350, 54),
  });
  render(<SheetScrollView />);

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 300 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 154, animated: false });
});
