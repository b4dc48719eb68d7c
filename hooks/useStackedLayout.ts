import { useScaledWidth } from './useScaledWidth';

const MIN_ROW_WIDTH = 270;

/** True with very large text, where even a label and its value need a line each. */
export function useStackedLayout(): boolean {
  return useScaledWidth() < MIN_ROW_WIDTH;
}
