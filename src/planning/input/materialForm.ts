import type { MaterialEntry, MaterialInput } from '../records';
import { materialFields } from '../schemas';
import { quantityIn, WASTE_FIELD } from './fieldRules';
import { readNumbers, type AsTyped, type FormReader } from './form';
import { fieldText } from './readNumber';

export type MaterialValues = AsTyped<MaterialInput>;

export const materialRules = (unit: string) => ({
  requiredQty: quantityIn(unit),
  wastePct: WASTE_FIELD,
});

export const materialForm: FormReader<MaterialValues, MaterialInput> = {
  schema: materialFields,
  read: (values) => ({ ...values, ...readNumbers(values, materialRules(values.unit)) }),
};

export const materialValues = (material?: MaterialEntry): MaterialValues => ({
  name: material?.name ?? '',
  requiredQty: fieldText(material?.requiredQty),
  unit: material?.unit ?? '',
  wastePct: fieldText(material?.wastePct ?? 0),
  notes: material?.notes ?? '',
});
