import { useIsFocused } from '@react-navigation/native';

import type { RootState } from '@/lib/store/root-reducer';

import { useAppSelector } from './useAppStore';

/** Like `useAppSelector`, but keeps its last result while the screen is in the background. */
export function useFocusedSelector<Result>(selector: (state: RootState) => Result): Result {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
