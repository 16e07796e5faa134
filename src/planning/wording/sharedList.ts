import type { Decimal } from '../decimal';
import { listToBuy, type RowToBuy } from '../listToBuy';
import type { ProjectPlan } from '../projectPlan';
import { formatMoney, formatQuantity } from './format';
import { describePacks } from './phrases';

/** The list to buy as plain text, for a message. */
export function listAsText(plan: ProjectPlan): string {
  const { stores, unplanned } = listToBuy(plan.shortages);
  const money = (amount: Decimal) => formatMoney(amount, plan.project.currencyCode);

  function describeRow({ material, choice: { quote, remaining } }: RowToBuy): string {
    const note = quote.note && ` (${quote.note.replace(/\s+/g, ' ')})`;
    return `• ${material.name}${note}: ${describePacks(remaining.packs, quote.packSize, material.unit)}, ${money(remaining.cost)}`;
  }

  const paragraphs = [
    [`To buy for ${plan.project.name}`],
    ...stores.map(({ name, rows, subtotal }) => [
      name,
      ...rows.map(describeRow),
      `Subtotal ${money(subtotal)}`,
    ]),
    unplanned.length > 0 && [
      'Not planned',
      ...unplanned.map(
        ({ material, shortage }) =>
          `• ${material.name}: ${formatQuantity(shortage, material.unit)}`,
      ),
    ],
    stores.length > 1 && [
      `Total ${money(plan.totals.stillToBuy)}${unplanned.length > 0 ? ', without what is not planned' : ''}`,
    ],
  ];
  return paragraphs.flatMap((lines) => (lines ? lines.join('\n') : [])).join('\n\n');
}
