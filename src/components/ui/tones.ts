import type { TextColor } from './Text';

/** Each meaning's text colour, and the tint that it is readable on. */
export const TONES = {
  neutral: { color: 'muted', tint: 'bg-divider' },
  accent: { color: 'accent', tint: 'bg-accent-tint' },
  danger: { color: 'danger', tint: 'bg-danger-tint' },
  warning: { color: 'warning', tint: 'bg-warning-tint' },
  info: { color: 'info', tint: 'bg-info-tint' },
} as const satisfies Record<string, { color: TextColor; tint: string }>;

export type Tone = keyof typeof TONES;
