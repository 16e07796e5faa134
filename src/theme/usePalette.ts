import { useColorScheme } from 'react-native';
import { palettes, type Palette } from './tokens';

/** The colour tokens, for what takes no class name: SVG, icons and third-party views. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
