import { data } from 'currency-codes';

/** In ISO 4217 since the package's copy of the list was made. */
const RECENT = [{ code: 'XCG', currency: 'Caribbean Guilder' }];

const NAMES = new Map([...data, ...RECENT].map(({ code, currency }) => [code, currency]));
const COMMON = ['EUR', 'USD', 'GBP', 'CAD', 'AUD', 'CHF'];
const MOST_SUGGESTIONS = 12;

/** The name of an ISO 4217 code, typed in any letter case. */
export const currencyName = (code: string): string | undefined =>
  NAMES.get(code.trim().toUpperCase());

/** Codes that the text begins or whose names hold it, the common ones first. */
export function searchCurrencies(text: string): string[] {
  const search = text.trim().toUpperCase();
  return [...new Set([...COMMON, ...NAMES.keys()])]
    .filter(
      (code) => code.startsWith(search) || `${NAMES.get(code)}s`.toUpperCase().includes(search),
    )
    .slice(0, MOST_SUGGESTIONS);
}

/** Without a search, or anything that it finds, the common currencies. */
export function suggestCurrencies(text: string): string[] {
  const found = text.trim() === '' || currencyName(text) ? [] : searchCurrencies(text);
  return found.length > 0 ? found : COMMON;
}
