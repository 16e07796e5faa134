import nativewind from 'nativewind/preset';
import { fontScale } from 'nativewind/theme';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import plugin from 'tailwindcss/plugin';
import {
  bareTextSizes,
  COLUMN_WIDTH,
  extraSpacingSteps,
  fixedTextSizes,
  fonts,
  palettes,
  radii,
  textSizes,
  type Palette,
} from './src/theme/tokens';

const mapValues = <T, U>(object: Record<string, T>, map: (value: T, key: string) => U) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value, key)]));

const variables = (palette: Palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));

const rem = (points: number) => `${points / 16}rem`;

/** A length that grows with the user's text size. */
const textRoom = (points: number) =>
  process.env.NATIVEWIND_OS === 'web' ? rem(points) : fontScale(points);

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [nativewind],
  // `font-bold` names a family here, and React Native's views need no CSS reset.
  corePlugins: { fontWeight: false, preflight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(palettes.light, (_, name) => `var(--${name})`),
    },
    // A phone takes the first name, and finds other scripts in the system's font by itself.
    fontFamily: mapValues(fonts, (family) => [family, 'system-ui', 'sans-serif']),
    // Text is in rem and space in px, so a larger text size grows only the text, as on a phone.
    fontSize: {
      ...mapValues<readonly [number, number], [string, string]>(textSizes, ([size, line]) => [
        rem(size),
        rem(line),
      ]),
      ...mapValues(bareTextSizes, rem),
      ...mapValues(fixedTextSizes, (size) => `${size}px`),
    },
    spacing: Object.fromEntries(
      [...Object.keys(defaultTheme.spacing), ...extraSpacingSteps].map((step) => [
        step,
        step === 'px' ? '1px' : `${Number(step) * 4}px`,
      ]),
    ),
    extend: {
      spacing: mapValues(
        {
          'text-button': 66,
          'text-sm': 104,
          'text-md': 128,
          'text-lg': 160,
          'text-xl': 208,
        },
        textRoom,
      ),
      borderRadius: mapValues(radii, (radius) => `${radius}px`),
      maxWidth: { column: `${COLUMN_WIDTH}px` },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palettes.dark) },
      }),
    ),
  ],
} satisfies Config;
