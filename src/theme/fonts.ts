import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

import { FONT_FAMILY } from './tokens';

export const FONT_ASSETS = {
  [FONT_FAMILY.semiBold]: Nunito_600SemiBold,
  [FONT_FAMILY.bold]: Nunito_700Bold,
  [FONT_FAMILY.extraBold]: Nunito_800ExtraBold,
};
