import { suggestCurrencies } from '@/planning/input/currencies';
import { materialForm, requiredTextIn, workingOf } from '@/planning/input/materialForm';
import { projectForm } from '@/planning/input/projectForm';
import { purchaseForm, startPurchase } from '@/planning/input/purchaseForm';
import {
  estimateOf,
  figuresWithLines,
  lineFor,
  lineValues,
  readLines,
} from '@/planning/input/purchaseLines';
import { quoteForm } from '@/planning/input/quoteForm';
import { planWithout } from '@/planning/projectPlan';
import { describeEffect, describeLinePrices } from '@/planning/wording/purchases';
import { resolverFor } from '@/screens/editor/resolver';
import { aJob, aProject, aQuote, plain, quotesOf } from '../../support/inputs';

function read(reader, values) {
  const result = resolverFor(reader, '.')({ ...reader.start('.'), ...values });
  return Object.values(result.errors)[0]?.message ?? result.values;
}

describe('the project form', () => {
  const project = (values, saved) => {
    const all = { name: 'Bathroom', currencyCode: 'EUR', budget: '', ...values };
    return read(projectForm(saved && aProject({ currencyCode: saved }), ''), all);
  };

  test('trims, takes any letter case, and tells no budget from a budget of 0', () => {
    expect(project({ name: ' Bath\0room ', currencyCode: ' eur' })).toEqual({
      name: 'Bathroom',
      currencyCode: 'EUR',
      budget: null,
    });
    expect(project({ budget: '€0' }).budget).toBe(0);
  });

  test('counts lengths in code points', () => {
    expect(project({ name: '🧱'.repeat(80) }).name).toBe('🧱'.repeat(80));
    expect(project({ name: '🧱'.repeat(81) })).toBe('Use at most 80 characters');
    expect(project({ name: '  ' })).toBe('Enter a name for the project');
  });

  test('checks the currency against ISO 4217, unless a backup brought it', () => {
    expect(project({ currencyCode: 'ZZZ' })).toMatch(/known currency/);
    expect(project({ currencyCode: 'ZZZ' }, 'ZZZ').currencyCode).toBe('ZZZ');
    expect(suggestCurrencies('swed')).toEqual(['SEK']);
    expect(suggestCurrencies('dollar').slice(0, 3)).toEqual(['USD', 'CAD', 'AUD']);
    expect(suggestCurrencies('euros')[0]).toBe('EUR');
  });
});

test('a price of 0 is valid, a blank one is not, and waste starts at 0', () => {
  const quote = (packPrice) =>
    read(quoteForm(undefined, 'kg', 'EUR'), { label: 'Shed', packSize: '5', packPrice, note: '' });
  expect(quote('0').packPrice).toBe(0);
  expect(quote('').packPrice).toBeUndefined();
  expect(materialForm().start('.').wastePct).toBe('0');
});

test.each([
  ['1.44', '24.95', 35.93],
  ['1000', '0.0179', 17.9],
  ['100', '1 ÷ 3', 33.33],
])('a pack of %s at %s per unit costs %d', (packSize, packPrice, expected) => {
  const values = { label: 'Yard', packSize, packPrice, pricedPer: 'unit' };
  expect(read(quoteForm(undefined, 'm²', 'EUR'), values).packPrice).toBe(expected);
});

test('the switch changes only how an untouched saved price is shown', () => {
  const form = quoteForm(aQuote(7000, 9.15), 'pcs', 'EUR');
  const perUnit = form.switchedTo('unit', form.start('.'), '.');
  expect([perUnit.packPrice, read(form, perUnit).packPrice]).toEqual(['0.0013', 9.15]);
  expect(form.switchedTo('pack', perUnit, '.').packPrice).toBe('9.15');
  expect(form.switchedTo('pack', { ...perUnit, isPriceTyped: true }, '.').packPrice).toBe('0.0013');
});

test('a required quantity keeps its sum, which gives way in another unit only if it has units', () => {
  const save = (requiredQty) => read(materialForm(), { name: 'Tiles', unit: 'm²', requiredQty });
  const [withUnits, bare] = [save('21,6-80cm*2m'), save('4x5')];
  expect(materialForm(withUnits).start('.').requiredQty).toBe('21.6 − 80 cm × 2 m');
  expect([withUnits, bare].map((saved) => requiredTextIn('cm²', saved, '.'))).toEqual([
    '20',
    '4 × 5',
  ]);
  expect(workingOf({ ...bare, requiredQty: 21 })).toBeNull();
});

describe('the lines of a purchase', () => {
  const quotes = quotesOf('5@8 20@30');
  const { plan, figures } = aJob({ quotes, selected: 0, bought: [[4, 5]] });
  const [rest, large, unquoted] = [...quotes, undefined].map((quote) =>
    lineValues(lineFor(figures, quote), '.'),
  );
  const numbersIn = (lines) => readLines(lines, plan, '.');
  const effect = (lines, against = plan) =>
    plain(
      describeEffect(figuresWithLines(against, 'purchase', numbersIn(lines)).get('m'), 'purchase'),
    );

  test('offer the packs that remain', () => {
    expect([rest.packsBought, large.packsBought]).toEqual(['2', '1']);
    expect(effect([rest])).toBe('Covers the need, 4.7 kg extra');
  });

  test('read a pack size with its unit, as a quote does', () => {
    const values = { amountPaid: '8', lines: [{ ...rest, packSize: '5 kg' }] };
    expect(read(purchaseForm(plan, startPurchase(plan)), values).lines[0].packSize).toBe(5);
  });

  test('count an edited purchase once, and every line of a material', () => {
    expect(effect([rest, rest], planWithout(plan, plan.purchases[0].id))).toBe(
      '5.3 kg still short',
    );
  });

  test('are estimated only while each is a quoted pack', () => {
    const estimate = (lines) => estimateOf(numbersIn(lines), plan, [])?.amount.toFixed();
    expect(estimate([rest, large])).toBe('46');
    expect([[], [rest, unquoted], [{ ...rest, packSize: '10' }]].map(estimate)).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  test('set their prices against the amount paid', () => {
    const priced = { ...rest, linePrice: '15,50' };
    const said = (lines, paid) => describeLinePrices(numbersIn(lines), paid, 'purchase', 'EUR');
    expect(said([rest], 16)).toBeNull();
    expect(said([priced], 15.5)).toBe('Line prices come to €15.50, the same as you paid');
    expect(said([priced, rest], 20)).toBe(
      'Prices on 1 of 2 lines come to €15.50, €4.50 less than you paid',
    );
  });
});
