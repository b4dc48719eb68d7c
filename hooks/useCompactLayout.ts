import { useScaledWidth } from './useScaledWidth';

const MIN_REGULAR_WIDTH = 350;

/** True on narrow phones and with enlarged text, where side-by-side controls no longer fit. */
export function useCompactLayout(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}
