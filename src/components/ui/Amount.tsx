import { digitsWidth, textSizes } from '@/theme/tokens';
import { Text, type TextProps } from './Text';
import { useColumnWidth } from './useColumnWidth';

/** The page, a card, and an icon and a button beside the amount. */
const MARGINS = 132;
const SMALLER = ['heading', 'row', 'label'] as const;

/** Whether words that hold such an amount need a line to themselves. */
export const isLongAmount = (amount: string): boolean => amount.length > 12;

interface AmountProps extends Pick<TextProps, 'weight' | 'color'> {
  size?: 'row' | 'heading' | 'figure' | 'total';
  children: string;
}

/** The price that ends a row. It stays at the right on a line of its own too, and shrinks rather than break. */
export function Amount({ size = 'row', weight = 'bold', color, children }: AmountProps) {
  const room = useColumnWidth() - MARGINS;
  const mostScale = (name: keyof typeof textSizes) =>
    room / digitsWidth(children.length, textSizes[name][0]);
  const fitting = [size, ...SMALLER].find((name) => mostScale(name) >= 1) ?? 'micro';
  const scale = mostScale(fitting);
  return (
    <Text
      isNumber
      size={fitting}
      weight={weight}
      color={color}
      maxFontSizeMultiplier={Math.max(1, scale)}
      className="ml-auto"
    >
      {children}
    </Text>
  );
}
