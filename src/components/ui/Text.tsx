import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

const SIZES = {
  micro: 'text-micro',
  caption: 'text-caption',
  label: 'text-label',
  body: 'text-body',
  row: 'text-row',
  heading: 'text-heading',
  figure: 'text-figure',
  total: 'text-total',
  title: 'text-title',
  bullet: 'text-bullet',
  amount: 'text-amount',
};

const WEIGHTS = { regular: 'font-regular', semibold: 'font-semibold', bold: 'font-bold' };

export const COLORS = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  danger: 'text-danger',
  warning: 'text-warning',
  info: 'text-info',
  page: 'text-page',
  'on-accent': 'text-on-accent',
  'on-hero': 'text-on-hero',
  'hero-label': 'text-hero-label',
};

export const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export type TextColor = keyof typeof COLORS;

export interface TextProps extends Omit<NativeTextProps, 'style'> {
  size?: keyof typeof SIZES;
  weight?: keyof typeof WEIGHTS;
  color?: TextColor;
  /** Gives it tabular figures. Words go without, as those widen the hyphen. */
  isNumber?: boolean;
}

/** All text. In a row it wraps rather than overflows. */
export function Text({
  size = 'body',
  weight = 'regular',
  color = 'ink',
  isNumber,
  className = '',
  ...props
}: TextProps) {
  return (
    <NativeText
      className={`min-w-0 max-w-full shrink ${SIZES[size]} ${WEIGHTS[weight]} ${COLORS[color]} ${className}`}
      style={isNumber ? TABULAR : undefined}
      {...props}
    />
  );
}

export function Caption(props: TextProps) {
  return <Text size="caption" color="muted" {...props} />;
}

/** A run inside a `Text`, at that text's size. */
export function Span({
  weight = 'semibold',
  color = 'ink',
  children,
}: Pick<TextProps, 'weight' | 'color' | 'children'>) {
  return <NativeText className={`${WEIGHTS[weight]} ${COLORS[color]}`}>{children}</NativeText>;
}
