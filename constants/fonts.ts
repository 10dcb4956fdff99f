import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

import { FONT_FAMILIES } from '@/constants/theme';

/** The argument of `useFonts`: every font that the first frame needs. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Nunito_600SemiBold,
  [FONT_FAMILIES.bold]: Nunito_700Bold,
  [FONT_FAMILIES.extraBold]: Nunito_800ExtraBold,
  ...Ionicons.font,
};
