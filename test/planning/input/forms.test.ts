import { suggestCurrencies } from '@/planning/input/currencies';
import { materialValues } from '@/planning/input/materialForm';
import { projectForm } from '@/planning/input/projectForm';
import { purchaseForm, purchaseValues, readLines } from '@/planning/input/purchaseForm';
import {
  describeLinePrices,
  figuresWithLines,
  lineFor,
  quotedEstimate,
} from '@/planning/input/purchaseLines';
import { quoteForm } from '@/planning/input/quoteForm';
import { describeEffect } from '@/planning/wording/phrases';
import { aJob, aQuote, plain } from '../../support/inputs';

function read(reader, values) {
  const { data, error } = reader.schema.safeParse(reader.read(values));
  return data ?? error.issues[0].message;
}

describe('the project form', () => {
  const project = (values, saved) => {
    const all = { name: 'Bathroom', currencyCode: 'EUR', budget: '', ...values };
    return read(projectForm(saved), all);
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
  });
});

test('a price of 0 is valid, a blank one is not, and waste starts at 0', () => {
  const quote = (packPrice) =>
    read(quoteForm('kg', 'EUR'), { label: 'Shed', packSize: '5', packPrice, note: '' });
  expect(quote('0').packPrice).toBe(0);
  expect(quote('').packPrice).toBeUndefined();
  expect(materialValues().wastePct).toBe('0');
});

describe('the lines of a purchase', () => {
  const quotes = [aQuote(5, 8), aQuote(20, 30)];
  const { plan, figures, lines } = aJob({ quotes, selected: 0, bought: [[4, 5]] });
  const rest = lineFor(figures, quotes[0]);
  const figuresById = (typedLines, replaced = []) =>
    figuresWithLines(readLines(typedLines, plan), plan.materials, replaced);
  const effect = (...args) => plain(describeEffect(figuresById(...args).get('m'), 'kg'));

  test('offers the packs that remain', () => {
    expect([rest.packsBought, lineFor(figures, quotes[1]).packsBought]).toEqual(['2', '1']);
    expect(effect([rest])).toBe('Covers the need, 4.7 kg extra');
  });

  test('reads a pack size with its unit, as a quote does', () => {
    const values = { ...purchaseValues(), amountPaid: '8', lines: [{ ...rest, packSize: '5 kg' }] };
    expect(read(purchaseForm(plan), values).lines[0].packSize).toBe(5);
  });

  test('counts an edited purchase once, and every line of a material', () => {
    expect(effect([rest, rest], lines)).toBe('5.3 kg still short');
  });

  test('is estimated only while every line is a quoted pack', () => {
    const estimate = (typedLines) =>
      quotedEstimate(readLines(typedLines, plan), figuresById(typedLines))?.toFixed();
    expect(estimate([rest, lineFor(figures, quotes[1])])).toBe('46');
    expect(
      [[], [rest, lineFor(figures, null)], [{ ...rest, packSize: '10' }]].map(estimate),
    ).toEqual([undefined, undefined, undefined]);
  });

  test('sets line prices against the amount paid', () => {
    const priced = { ...rest, linePrice: '15,50' };
    expect(describeLinePrices(readLines([rest], plan), 16, 'EUR')).toBeNull();
    expect(describeLinePrices(readLines([priced], plan), 15.5, 'EUR')).toBe(
      'Line prices come to €15.50, the same as you paid',
    );
    expect(describeLinePrices(readLines([priced, rest], plan), 20, 'EUR')).toBe(
      'Prices on 1 of 2 lines come to €15.50, €4.50 less than you paid',
    );
  });
});
