import { data } from 'currency-codes';

/** In ISO 4217 since the package's copy of the list was made. */
const RECENT = [{ code: 'XCG', currency: 'Caribbean Guilder' }];

const NAMES = new Map([...data, ...RECENT].map(({ code, currency }) => [code, currency]));
const COMMON = ['EUR', 'USD', 'GBP', 'CAD', 'AUD', 'CHF'];
const MOST_SUGGESTIONS = 12;

/** The name of an ISO 4217 code, typed in any letter case. */
export const currencyName = (code: string): string | undefined =>
  NAMES.get(code.trim().toUpperCase());

/** Codes that the text begins or whose names hold it. Without a search, the common ones. */
export function suggestCurrencies(text: string): string[] {
  const search = text.trim().toUpperCase();
  if (search === '' || NAMES.has(search)) return COMMON;
  const codes = [...NAMES.keys()];
  const matches = [
    ...codes.filter((code) => code.startsWith(search)),
    ...codes.filter((code) => NAMES.get(code)?.toUpperCase().includes(search)),
  ];
  return matches.length > 0 ? [...new Set(matches)].slice(0, MOST_SUGGESTIONS) : COMMON;
}
