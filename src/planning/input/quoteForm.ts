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
  isPriceTyped: boolean;
  /** The pack price behind what is shown, which may be rounded. Blank once that no longer stands for it. */
  exactPrice: string;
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
      isPriceTyped: !saved,
      exactPrice: String(saved?.packPrice ?? ''),
      selects: false,
    }),
    schema: quoteInput,
    read: (values, mark) => ({
      ...values,
      ...readNumbers(values, rules(values, mark), mark),
      ...(values.exactPrice !== '' && { packPrice: Number(values.exactPrice) }),
    }),
  } satisfies FormReader<QuoteValues, QuoteInput>;

  /** The price's values once the switch is set to this basis. */
  function switchedTo(pricedPer: PriceBasis, values: QuoteValues, mark: DecimalMark) {
    const price = reader.read(values, mark).packPrice;
    if (values.isPriceTyped || typeof price !== 'number') return { ...values, pricedPer };
    const rule = rules({ ...values, pricedPer }, mark).packPrice;
    const packPrice = fieldText(divide(price, rule.factor ?? 1, 4, 'nearest'), rule, mark);
    return { ...values, pricedPer, packPrice, exactPrice: String(price) };
  }

  return { ...reader, rules, switchedTo };
}
