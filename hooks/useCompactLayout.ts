import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;
const MIN_ROW_WIDTH = 270;

function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on narrow phones and with enlarged text, where side-by-side controls no longer fit. */
export function useCompactLayout(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}

/** True with very large text, where even a label and its value need a line each. */
export function useStackedLayout(): boolean {
  return useScaledWidth() < MIN_ROW_WIDTH;
}
