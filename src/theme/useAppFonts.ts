import { useFonts } from 'expo-font';
import regular from './fonts/Inter_400Regular.ttf';
import semibold from './fonts/Inter_600SemiBold.ttf';
import bold from './fonts/Inter_700Bold.ttf';
import icons from './fonts/WholepackIcons.ttf';
import { fonts, ICON_FONT } from './tokens';

/** Whether text can be drawn. If the fonts fail to load, the system's own will do. */
export function useAppFonts(): boolean {
  const [areLoaded, error] = useFonts({
    [fonts.regular]: regular,
    [fonts.semibold]: semibold,
    [fonts.bold]: bold,
    [ICON_FONT]: icons,
  });
  return areLoaded || error !== null;
}
