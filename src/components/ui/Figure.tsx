import { Text, useWindowDimensions } from 'react-native';
import { digitsWidth, textSizes } from '@/theme/tokens';
import { COLORS, TABULAR, type TextProps } from './Text';
import { useCardWidth } from './useColumnWidth';

interface FigureProps extends Pick<TextProps, 'color' | 'role'> {
  children: string;
}

/** A screen's main figure, as large as the user's text size asks for and one line allows. */
export function Figure({ color = 'ink', role, children }: FigureProps) {
  const { fontScale } = useWindowDimensions();
  const fitting = useCardWidth() / digitsWidth(children.length, 1);
  const fontSize = Math.max(textSizes.body[0], Math.min(textSizes.display[0] * fontScale, fitting));
  return (
    <Text
      role={role}
      allowFontScaling={false}
      className={`max-w-full font-bold ${COLORS[color]}`}
      style={[TABULAR, { fontSize, lineHeight: fontSize * 1.2 }]}
    >
      {children}
    </Text>
  );
}
