// Cuts Inter down to Latin and signs, and Ionicons to the icons in use. Other scripts show in the system's font.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

/** Latin with its European accents, punctuation, currency signs, fractions, and the signs of a sum. */
const RANGES = [
  [0x20, 0x17f],
  [0x218, 0x21b],
  [0x2009, 0x2044],
  [0x20a0, 0x20bf],
  [0x2150, 0x215e],
];
const SIGNS = '−≈≤≥™⌀→';

const text =
  SIGNS +
  RANGES.map(([first, last]) =>
    String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step)),
  ).join('');

async function cut(source, name, characters) {
  const font = await subsetFont(readFileSync(`node_modules/${source}`), characters, {
    targetFormat: 'sfnt',
    keepFeatures: ['kern', 'tnum', 'calt', 'locl', 'ccmp'],
    // The licence and its address.
    preserveNameIds: [13, 14],
  });
  writeFileSync(`src/theme/fonts/${name}.ttf`, font);
}

mkdirSync('src/theme/fonts', { recursive: true });
for (const weight of ['400Regular', '600SemiBold', '700Bold']) {
  await cut(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`, `Inter_${weight}`, text);
}

// To add an icon, give it a line in icons.json with any number. Its code point is filled in here.
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const read = (path) => JSON.parse(readFileSync(path, 'utf8'));
const all = read(`node_modules/${IONICONS}/glyphmaps/Ionicons.json`);
const icons = Object.fromEntries(
  Object.keys(read('src/theme/icons.json'))
    .sort()
    .map((name) => [name, all[name]]),
);
await cut(
  `${IONICONS}/Fonts/Ionicons.ttf`,
  'WholepackIcons',
  String.fromCodePoint(...Object.values(icons)),
);
writeFileSync('src/theme/icons.json', `${JSON.stringify(icons, null, 2)}\n`);
