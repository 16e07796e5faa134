import { readFileSync } from 'node:fs';
import { parse } from 'opentype.js';
import { StyleSheet } from 'react-native';
import { fonts } from '@/theme/tokens';

const faces = Object.fromEntries(
  Object.values(fonts).map((family) => {
    const file = `src/theme/fonts/${family}.ttf`;
    return [family, parse(new Uint8Array(readFileSync(file)).buffer)];
  }),
);

/** Inter's own line height. */
const LINE = 1.21;

/** Each character of a text and its nested runs, with its advance width at a font size of 1. */
function characters(node, inherited) {
  if (typeof node !== 'string') {
    const face = faces[StyleSheet.flatten(node.props.style)?.fontFamily] ?? inherited;
    return (node.children ?? []).flatMap((child) => characters(child, face));
  }
  return [...node].map((character) => {
    // Tabular digits are all as wide as the widest, and an icon is square.
    const glyph = inherited?.charToGlyph(/\d/.test(character) ? '4' : character);
    return { character, width: glyph ? glyph.advanceWidth / inherited.unitsPerEm : 1 };
  });
}

/** Measures a Text, or the value of a TextInput, from the font's advance widths. That is close, not exact. */
export function measurerOf(node, fontScale) {
  const {
    allowFontScaling = true,
    maxFontSizeMultiplier = Infinity,
    style,
    value,
    multiline,
  } = node.props;
  const { fontSize = 14, lineHeight = fontSize * LINE } = StyleSheet.flatten(style) ?? {};
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  const isInput = node.type === 'TextInput';

  const words = [{ text: '', width: 0, space: 0 }];
  for (const { character, width } of characters(isInput ? { ...node, children: [value] } : node)) {
    const word = words.at(-1);
    word.text += character;
    word[character === ' ' ? 'space' : 'width'] += width * fontSize * scale;
    if (' -/\n'.includes(character)) words.push({ text: '', width: 0, space: 0 });
  }

  return {
    text: words.map(({ text }) => text).join(''),
    longestWord: words.reduce((longest, word) => (word.width > longest.width ? word : longest)),
    measure(room) {
      let [lines, x, width] = [1, 0, 0];
      for (const word of words) {
        if (x > 0 && x + word.width > room + 0.01 && (!isInput || multiline)) {
          [lines, x] = [lines + 1, 0];
        }
        width = Math.max(width, x + word.width);
        x += word.width + word.space;
      }
      return { width: width > room ? room : width, height: lines * lineHeight * scale };
    },
  };
}
