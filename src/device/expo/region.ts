import { getLocales } from 'expo-localization';
import type { DecimalMark } from '@/planning/input/fieldRules';

export const regionCurrency = (): string | null => getLocales()[0].currencyCode;

export const regionDecimalMark = (): DecimalMark =>
  getLocales()[0].decimalSeparator === ',' ? ',' : '.';
