import { packsToOffer } from '@/planning/input/purchaseForm';
import { returnLineFor, type NewLine, type ReadLine } from '@/planning/input/purchaseLines';
import { packKey, type BoughtPack } from '@/planning/ledger';
import { groupBy } from '@/planning/lists';
import type { ProjectPlan } from '@/planning/projectPlan';
import type { PurchaseEntry } from '@/planning/records';
import { formatQuantity } from '@/planning/wording/format';
import { describePacks } from '@/planning/wording/phrases';
import { showMenu } from '../ui/sheet/menu';
import { LineChips, type LineOffer } from './LineChips';

interface BoughtChipsProps {
  plan: ProjectPlan;
  returnable: readonly BoughtPack[];
  from: PurchaseEntry | undefined;
  lines: readonly ReadLine[];
  onAdd: (line: NewLine) => void;
}

/** The ways to add lines to a return, which offer only packs that were bought. */
export function BoughtChips({ plan, returnable, from, lines, onAdd }: BoughtChipsProps) {
  if (returnable.length === 0) return null;
  const used = new Set(lines.map(packKey));
  const unused = returnable.filter((pack) => !used.has(packKey(pack)));
  const materials = new Map(plan.materials.map(({ material }) => [material.id, material]));
  const packsOf = groupBy(returnable, ({ materialId }) => materialId);

  function describe(pack: BoughtPack) {
    const { name = '', unit = '', quotes = [] } = materials.get(pack.materialId) ?? {};
    const size = formatQuantity(pack.packSize, unit);
    const store = quotes.find(({ id }) => id === pack.quoteId)?.label;
    return {
      label: packsOf.get(pack.materialId)?.length === 1 ? name : `${name} (${size})`,
      detail: describePacks(pack.kept, pack.packSize, unit) + (store ? ` · ${store}` : ''),
      onPress: () => onAdd(returnLineFor(pack)),
    };
  }

  const offers = packsToOffer(returnable, from).map((pack): LineOffer => {
    const { label, onPress } = describe(pack);
    return { key: packKey(pack), label, isUsed: used.has(packKey(pack)), onPress };
  });
  const handleAddLine = () =>
    showMenu(
      'What went back?',
      unused.map((pack) => ({ ...describe(pack), icon: 'cube-outline' })),
    );

  return (
    <LineChips
      title="Bought"
      offers={offers}
      onAddLine={unused.length > 0 ? handleAddLine : undefined}
    />
  );
}
