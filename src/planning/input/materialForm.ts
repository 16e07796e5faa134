import { IN_HAND } from '../numberRules';
import type { Material, MaterialInput } from '../records';
import { materialFields } from '../schemas';
import { optional, quantityIn, WASTE_FIELD, type DecimalMark } from './fieldRules';
import { fieldTexts, readNumbers, type AsTyped, type FormReader } from './form';
import type { Value } from './reading';
import { fieldText, readNumber } from './readNumber';
import { unitNamed } from './units';

export type MaterialValues = AsTyped<Omit<MaterialInput, 'requiredSum'>>;

export const materialRules = (unit: string) => ({
  requiredQty: quantityIn(unit, 'down'),
  wastePct: WASTE_FIELD,
  alreadyHave: optional({ ...quantityIn(unit, 'up'), ...IN_HAND }),
});

/** The sum behind the required quantity. Null if there is none, or an edited backup brought a false one. */
export function workingOf({ requiredSum, requiredQty, unit }: Material): Value | null {
  if (!requiredSum) return null;
  const reading = readNumber(requiredSum, materialRules(unit).requiredQty, '.');
  return reading.status === 'value' && reading.value === requiredQty ? reading : null;
}

/** A sum with units gives way to its number in another unit, so that need and packs are relabelled alike. */
export function requiredTextIn(unit: string, saved: Material, mark: DecimalMark): string {
  const working = workingOf(saved);
  const stillHolds = !working?.hasUnits || unitNamed(unit).symbol === unitNamed(saved.unit).symbol;
  return fieldText(
    (stillHolds && working?.sum) || saved.requiredQty,
    materialRules(unit).requiredQty,
    mark,
  );
}

export const materialForm = (saved?: Material): FormReader<MaterialValues, MaterialInput> => ({
  start: (mark) => ({
    name: saved?.name ?? '',
    unit: saved?.unit ?? '',
    notes: saved?.notes ?? '',
    ...fieldTexts(saved, materialRules(saved?.unit ?? ''), mark),
    ...(saved ? { requiredQty: requiredTextIn(saved.unit, saved, mark) } : { wastePct: '0' }),
  }),
  schema: materialFields,
  read(values, mark) {
    const { requiredQty, ...rules } = materialRules(values.unit);
    const { value, sum = null } = readNumber(values.requiredQty, requiredQty, mark);
    return { ...values, ...readNumbers(values, rules, mark), requiredQty: value, requiredSum: sum };
  },
});
