import type { PurchaseValues } from '@/planning/input/purchaseForm';
import {
  figuresWithLines,
  lineValues,
  lineWithPack,
  readLines,
  type NewLine,
} from '@/planning/input/purchaseLines';
import type { ProjectPlan } from '@/planning/projectPlan';
import type { Line, MaterialEntry, PurchaseEntry } from '@/planning/records';
import { formatQuantity } from '@/planning/wording/format';
import { describePack } from '@/planning/wording/phrases';
import { AS_TYPED, type Form } from '../ui/form/useField';
import { showMenu, type MenuItem } from '../ui/sheet/menu';

/** The pack of a line. It has no size while that is still to be typed. */
type LinePack = Pick<NewLine, 'quoteId' | 'packSize'>;

interface PackQuestion {
  material: MaterialEntry;
  currency: string;
  current?: LinePack;
  /** The packs that the purchase was saved with, which no quote need offer any more. */
  saved?: readonly Line[];
}

const isSame = (a: LinePack, b: LinePack | undefined) =>
  a.quoteId === b?.quoteId && a.packSize === b.packSize;

/** Asks which pack of a material was bought. */
export function choosePack(
  { material, currency, current, saved = [] }: PackQuestion,
  onChoose: (pack: LinePack) => void,
): void {
  const quoted = material.quotes.map((quote) => ({
    pack: { quoteId: quote.id, packSize: quote.packSize },
    label: quote.label,
    detail:
      describePack(quote, material.unit, currency) +
      (quote.id === material.selectedQuoteId ? ' · in your plan' : ''),
  }));
  const unquoted = saved
    .filter(
      (line) => line.materialId === material.id && !quoted.some(({ pack }) => isSame(pack, line)),
    )
    .map((line) => ({
      pack: line,
      label: formatQuantity(line.packSize, material.unit),
      detail: 'As it was saved',
    }));

  showMenu(`Which pack of ${material.name}?`, [
    ...[...unquoted, ...quoted].map(({ pack, ...words }): MenuItem => ({
      ...words,
      icon: 'cube-outline',
      isCurrent: isSame(pack, current),
      onPress: () => onChoose(pack),
    })),
    {
      label: 'Type a pack size',
      icon: 'create-outline',
      onPress: () => onChoose({ quoteId: null, packSize: null }),
    },
  ]);
}

/** Gives a line another pack. Its count is worked out again, unless the user has set it. */
export function swapPack(
  form: Form<PurchaseValues>,
  index: number,
  plan: ProjectPlan,
  saved: PurchaseEntry | undefined,
): void {
  const lines = readLines(form.getValues('lines'), plan, form.decimalMark);
  const [line] = lines.splice(index, 1);
  const withoutIt = line && figuresWithLines(plan, 'purchase', lines).get(line.materialId);
  if (!withoutIt) return;

  const current = { quoteId: line.quoteId, packSize: line.packSize ?? null };
  const question = {
    material: withoutIt.material,
    currency: plan.project.currencyCode,
    current,
    saved: saved?.lines,
  };
  choosePack(question, (pack) => {
    const fresh = lineValues(lineWithPack(withoutIt, pack), form.decimalMark);
    form.setValue(`lines.${index}.quoteId`, fresh.quoteId, AS_TYPED);
    if (pack.packSize === null) return;
    form.setValue(`lines.${index}.packSize`, fresh.packSize, AS_TYPED);
    if (!line.isCountSet) form.setValue(`lines.${index}.packsBought`, fresh.packsBought, AS_TYPED);
  });
}
