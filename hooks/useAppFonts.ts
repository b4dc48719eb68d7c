import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { useFonts } from 'expo-font';

import { IconSet } from '@/constants/icon-set';
import { FONT_FAMILIES } from '@/constants/typography';

/** True once loading has ended. After a failure the app runs in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    ...IconSet.font,
    [FONT_FAMILIES.regular]: Poppins_400Regular,
    [FONT_FAMILIES.medium]: Poppins_500Medium,
    [FONT_FAMILIES.semibold]: Poppins_600SemiBold,
    [FONT_FAMILIES.bold]: Poppins_700Bold,
  });
  return isLoaded || error !== null;
}
