import { compare } from '@/planning/comparison';
import { movementsByMaterial } from '@/planning/ledger';
import { planProject } from '@/planning/projectPlan';

export const SEEDED = { seed: 20270107 };

/** Text with its no-break spaces made plain. */
export const plain = (text) => text.replaceAll('\u00a0', ' ');

export const aProject = (fields = {}) => ({
  name: 'Bathroom',
  currencyCode: 'EUR',
  budget: null,
  ...fields,
});

export const aMaterial = (fields = {}) => ({
  name: 'Tile adhesive',
  requiredQty: 23,
  unit: 'kg',
  wastePct: 10,
  notes: '',
  requiredSum: null,
  alreadyHave: null,
  ...fields,
});

export const aQuote = (packSize, packPrice, label = 'Store') => ({
  id: `${label} ${packSize} ${packPrice}`,
  label,
  packSize,
  packPrice,
  note: '',
});

/** Reads `size@price` or `size@price@label`. Labels are A, B and C unless given. */
export const quotesOf = (packs) =>
  packs.split(' ').map((pack, index) => {
    const [size, price, label = 'ABCDEF'[index]] = pack.split('@');
    return aQuote(Number(size), Number(price), label);
  });

export const aPurchase = (fields = {}) => ({
  kind: 'purchase',
  date: '2027-01-05',
  store: '',
  amountPaid: 0,
  note: '',
  lines: [],
  ...fields,
});

export const aReturn = (fields) => aPurchase({ kind: 'return', ...fields });

export const aLine = (materialId, packsBought, packSize, quoteId = null) => ({
  materialId,
  quoteId,
  packsBought,
  packSize,
  linePrice: null,
  hasEnough: false,
});

/** What schema 2 adds to the records of schema 1. */
export const inSchema2 = (lists) => ({
  ...lists,
  materials: lists.materials.map((row) => ({
    ...row,
    requiredSum: null,
    alreadyHave: null,
    isTicked: false,
    hasEnough: false,
  })),
  batches: lists.batches.map((row) => ({ ...row, kind: 'purchase' })),
});

/**
 * A project of one material. `need` is [required, waste, already have], `selected` an index into
 * the quotes, and `bought` lists [packs, size].
 */
export function aJob({
  need = [23, 10],
  unit = 'kg',
  quotes = [],
  selected,
  bought = [],
  paid,
  budget = null,
  status = 'planning',
} = {}) {
  const [requiredQty, wastePct, alreadyHave = null] = need;
  const material = aMaterial({
    id: 'm',
    requiredQty,
    wastePct,
    alreadyHave,
    unit,
    quotes,
    selectedQuoteId: quotes[selected]?.id ?? null,
  });
  const lines = bought.map(([packs, size]) => aLine('m', packs, size));
  const purchases =
    lines.length > 0 || paid !== undefined ? [aPurchase({ lines, amountPaid: paid ?? 0 })] : [];
  const plan = planProject({
    project: aProject({ budget, status }),
    materials: [material],
    purchases,
  });
  return {
    plan,
    material,
    lines: movementsByMaterial(purchases).get('m') ?? [],
    figures: plan.materials[0],
    options: compare(material, quotes).options,
  };
}
