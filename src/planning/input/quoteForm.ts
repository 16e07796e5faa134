import { divide } from '../decimal';
import type { Quote, QuoteInput } from '../records';
import { quoteInput } from '../schemas';
import { moneyIn, quantityIn, type DecimalMark, type FieldRule } from './fieldRules';
import { fieldTexts, readNumbers, type AsTyped, type FormReader } from './form';
import { fieldText, readNumber } from './readNumber';

export type PriceBasis = 'pack' | 'unit';

export interface QuoteValues extends AsTyped<QuoteInput> {
  pricedPer: PriceBasis;
  /** Until a saved price is touched, the switch changes only how it is shown. */
  keepsSavedPrice: boolean;
}

export const packSizeIn = (unit: string): FieldRule => quantityIn(unit, 'up');

export type QuoteForm = ReturnType<typeof quoteForm>;
type PriceValues = Pick<QuoteValues, 'packSize' | 'pricedPer'>;

export function quoteForm(saved: Quote | undefined, unit: string, currency: string) {
  const perPack = { packSize: packSizeIn(unit), packPrice: moneyIn(currency) };

  function rules({ packSize, pricedPer }: PriceValues, mark: DecimalMark) {
    if (pricedPer === 'pack') return perPack;
    const factor = readNumber(packSize, perPack.packSize, mark).value ?? saved?.packSize ?? 1;
    return { ...perPack, packPrice: { ...perPack.packPrice, factor } };
  }

  const reader = {
    start: (mark): QuoteValues => ({
      label: saved?.label ?? '',
      note: saved?.note ?? '',
      ...fieldTexts(saved, perPack, mark),
      pricedPer: 'pack',
      keepsSavedPrice: !!saved,
      selects: false,
    }),
    schema: quoteInput,
    read: (values, mark) => ({
      ...values,
      ...readNumbers(values, rules(values, mark), mark),
      ...(saved && values.keepsSavedPrice && { packPrice: saved.packPrice }),
    }),
  } satisfies FormReader<QuoteValues, QuoteInput>;

  /** The saved price as the field shows it, per pack or per unit. */
  function savedPriceText(values: PriceValues, mark: DecimalMark): string {
    const rule = rules(values, mark).packPrice;
    return fieldText(saved && divide(saved.packPrice, rule.factor ?? 1, 4, 'nearest'), rule, mark);
  }

  return { ...reader, rules, savedPriceText };
}
