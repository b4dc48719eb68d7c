import { useWindowDimensions } from 'react-native';

/** The window width divided by the system font scale. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
