import { CormorantGaramond_700Bold } from '@expo-google-fonts/cormorant-garamond/700Bold';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { font } from './scales.js';

export const FONT_FILES = {
  [font.serif]: CormorantGaramond_700Bold,
  [font.regular]: Montserrat_500Medium,
  [font.bold]: Montserrat_700Bold,
};
