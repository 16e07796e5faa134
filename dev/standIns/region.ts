import countryToCurrency from 'country-to-currency';

const CURRENCIES: Record<string, string> = countryToCurrency;

/** A browser knows its region but, unlike a phone, not that region's currency. */
export const regionCurrency = (): string | null =>
  CURRENCIES[new Intl.Locale(navigator.language).maximize().region ?? ''] ?? null;
