import { useFieldArray, useWatch } from 'react-hook-form';
import type { PurchaseValues } from '@/planning/input/purchaseForm';
import {
  estimateOf,
  figuresWithLines,
  lineValues,
  readLines,
  type NewLine,
} from '@/planning/input/purchaseLines';
import { returnablePacks, type PurchaseKind } from '@/planning/ledger';
import { storesOf } from '@/planning/listToBuy';
import type { ProjectPlan } from '@/planning/projectPlan';
import type { PurchaseEntry } from '@/planning/records';
import { describeEffect } from '@/planning/wording/purchases';
import { useFormScroll } from '../ui/form/FormScroller';
import type { Form } from '../ui/form/useField';
import { AmountPaid } from './AmountPaid';
import { BoughtChips } from './BoughtChips';
import { DateAndStore } from './DateAndStore';
import { LineFields } from './LineFields';
import { recount, swapPack } from './packMenu';
import { PurchaseLines } from './PurchaseLines';
import { StillToBuyChips } from './StillToBuyChips';

interface PurchaseFieldsProps {
  form: Form<PurchaseValues>;
  kind: PurchaseKind;
  /** The project without this purchase. */
  plan: ProjectPlan;
  saved?: PurchaseEntry;
  /** The purchase that a new return starts from. */
  from?: PurchaseEntry;
  /** The material whose line to scroll to. */
  atMaterial?: string;
}

export function PurchaseFields({ form, kind, plan, saved, from, atMaterial }: PurchaseFieldsProps) {
  const currency = plan.project.currencyCode;
  const scroll = useFormScroll();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const returnable = kind === 'return' ? returnablePacks(plan.purchases, from?.id) : [];
  const watched = useWatch({ control: form.control, name: 'lines' });
  // The watched value trails an added or a removed line by a frame.
  const lines = readLines(
    watched.length === fields.length ? watched : form.getValues('lines'),
    plan,
    form.decimalMark,
    returnable,
  );
  const figuresById = figuresWithLines(plan, kind, lines);

  function handleAdd(added: NewLine[]) {
    append(
      added.map((line) => lineValues(line, form.decimalMark)),
      { shouldFocus: false },
    );
  }

  function handleAddOne(line: NewLine) {
    scroll?.holdStill();
    handleAdd([line]);
  }

  const handleChoosePack = (index: number) => swapPack(form, index, plan, saved);

  const handleTypeSize = (index: number, size: string) => recount(form, index, plan, size);

  function renderLine(index: number) {
    const line = lines[index];
    const after = figuresById.get(fields[index]?.materialId ?? '');
    return (
      after && (
        <LineFields
          key={fields[index]?.id}
          form={form}
          kind={kind}
          index={index}
          material={after.material}
          effect={describeEffect(after, kind)}
          isLeftShort={after.gap.gt(0)}
          bought={line?.bought}
          isSought={after.material.id === atMaterial}
          currency={currency}
          onChoosePack={handleChoosePack}
          onTypeSize={handleTypeSize}
          onRemove={remove}
        />
      )
    );
  }

  return (
    <>
      <AmountPaid
        form={form}
        kind={kind}
        lines={lines}
        estimate={saved ? null : estimateOf(lines, plan)}
        currency={currency}
        autoFocus={!saved}
      />
      <DateAndStore form={form} stores={storesOf(plan)} />
      <PurchaseLines
        form={form}
        kind={kind}
        count={fields.length}
        sought={fields.findIndex(({ materialId }) => materialId === atMaterial)}
        renderLine={renderLine}
      />
      {kind === 'return' ? (
        <BoughtChips
          plan={plan}
          returnable={returnable}
          from={from}
          lines={lines}
          onAdd={handleAddOne}
        />
      ) : (
        <StillToBuyChips
          form={form}
          plan={plan}
          figuresById={figuresById}
          onAdd={handleAddOne}
          onAddAll={handleAdd}
        />
      )}
    </>
  );
}
