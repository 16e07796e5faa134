import { compare } from '@/planning/comparison';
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
  photos: [],
  ...fields,
});

export const aQuote = (packSize, packPrice, label = 'Store') => ({
  id: `${label} ${packSize} ${packPrice}`,
  label,
  packSize,
  packPrice,
  note: '',
});

export const aPurchase = (fields = {}) => ({
  date: '2027-01-05',
  store: '',
  amountPaid: 0,
  note: '',
  lines: [],
  photos: [],
  ...fields,
});

export const aLine = (materialId, packsBought, packSize, quoteId = null) => ({
  materialId,
  quoteId,
  packsBought,
  packSize,
  linePrice: null,
});

/** A project of one material. `selected` is an index into the quotes, and `bought` lists [packs, size]. */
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
  const [requiredQty, wastePct] = need;
  const material = aMaterial({
    id: 'm',
    requiredQty,
    wastePct,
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
    lines,
    figures: plan.materials[0],
    options: compare(material, quotes).options,
  };
}
