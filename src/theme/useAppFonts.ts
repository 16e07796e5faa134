import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { fonts } from './tokens';

/** Whether text can be drawn. If the fonts fail to load, the system's own will do. */
export function useAppFonts(): boolean {
  const [areLoaded, error] = useFonts({
    [fonts.regular]: Inter_400Regular,
    [fonts.semibold]: Inter_600SemiBold,
    [fonts.bold]: Inter_700Bold,
    ...Ionicons.font,
  });
  return areLoaded || error !== null;
}
