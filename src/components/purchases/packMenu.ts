import type { PurchaseValues } from '@/planning/input/purchaseForm';
import {
  figuresWithLines,
  lineWithPack,
  readLines,
  type NewLine,
} from '@/planning/input/purchaseLines';
import { packSizeIn } from '@/planning/input/quoteForm';
import { fieldText } from '@/planning/input/readNumber';
import { findFigures, type ProjectPlan } from '@/planning/projectPlan';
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

/** Works a line's count out again for packs of this typed size, unless the user has set it. */
export function recount(
  form: Form<PurchaseValues>,
  index: number,
  plan: ProjectPlan,
  packSize: string,
): void {
  const typed = form
    .getValues('lines')
    .map((line, at) => (at === index ? { ...line, packSize } : line));
  const others = readLines(typed, plan, form.decimalMark);
  const [line] = others.splice(index, 1);
  const withoutIt = line && figuresWithLines(plan, 'purchase', others).get(line.materialId);
  if (!withoutIt || !line.packSize || line.isCountSet) return;
  const { packsBought } = lineWithPack(withoutIt, {
    quoteId: line.quoteId,
    packSize: line.packSize,
  });
  form.setValue(`lines.${index}.packsBought`, String(packsBought), AS_TYPED);
}

/** Has the user give a line another pack. */
export function swapPack(
  form: Form<PurchaseValues>,
  index: number,
  plan: ProjectPlan,
  saved: PurchaseEntry | undefined,
): void {
  const [line] = readLines([form.getValues(`lines.${index}`)], plan, form.decimalMark);
  const material = findFigures(plan, line?.materialId)?.material;
  if (!line || !material) return;

  const current = { quoteId: line.quoteId, packSize: line.packSize ?? null };
  choosePack(
    { material, currency: plan.project.currencyCode, current, saved: saved?.lines },
    (pack) => {
      form.setValue(`lines.${index}.quoteId`, pack.quoteId, AS_TYPED);
      if (pack.packSize === null) return;
      const packSize = fieldText(pack.packSize, packSizeIn(material.unit), form.decimalMark);
      form.setValue(`lines.${index}.packSize`, packSize, AS_TYPED);
      recount(form, index, plan, packSize);
    },
  );
}
