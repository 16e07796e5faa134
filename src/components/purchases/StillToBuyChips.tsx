import { useWatch } from 'react-hook-form';
import type { PurchaseValues } from '@/planning/input/purchaseForm';
import { lineFor, lineWithPack, type NewLine } from '@/planning/input/purchaseLines';
import { listToBuy, storeKey } from '@/planning/listToBuy';
import type { MaterialFigures } from '@/planning/materialFigures';
import type { ProjectPlan } from '@/planning/projectPlan';
import { formatExact } from '@/planning/wording/format';
import { describeGap } from '@/planning/wording/phrases';
import type { Form } from '../ui/form/useField';
import { showMenu } from '../ui/sheet/menu';
import { TextButton } from '../ui/TextButton';
import { LineChips, type LineOffer } from './LineChips';
import { choosePack } from './packMenu';

interface StillToBuyChipsProps {
  form: Form<PurchaseValues>;
  plan: ProjectPlan;
  /** Every material, with the typed lines counted in. */
  figuresById: ReadonlyMap<string, MaterialFigures>;
  onAdd: (line: NewLine) => void;
  onAddAll: (lines: NewLine[]) => void;
}

/** Adds the rows of the purchase's store while it has any, and else all that remain. */
function AddAll({ form, figuresById, onAddAll }: StillToBuyChipsProps) {
  const typedStore = useWatch({ control: form.control, name: 'store' });
  const { stores } = listToBuy([...figuresById.values()]);
  const store = stores.find(({ name }) => storeKey(name) === storeKey(typedStore));
  const rows = store?.rows ?? stores.flatMap((other) => other.rows);
  if (rows.length === 0) return null;
  return (
    <TextButton
      label={store ? `Add all from ${store.name}` : 'Add everything remaining'}
      onPress={() => onAddAll(rows.map((row) => lineFor(row, row.choice.quote)))}
    />
  );
}

export function StillToBuyChips(props: StillToBuyChipsProps) {
  const { plan, figuresById, onAdd } = props;
  if (figuresById.size === 0) return null;

  function handleAdd(figures: MaterialFigures) {
    const { material, choice } = figures;
    if (choice || material.quotes.length === 0) onAdd(lineFor(figures, choice?.quote));
    else {
      choosePack({ material, currency: plan.project.currencyCode }, (pack) =>
        onAdd(lineWithPack(figures, pack)),
      );
    }
  }

  const offers = plan.shortages.map((before): LineOffer => {
    const { id, name } = before.material;
    const now = figuresById.get(id) ?? before;
    const packs = (now.isCovered ? before : now).choice?.remaining.packs;
    return {
      key: id,
      label: packs ? `${name} × ${formatExact(packs)}` : name,
      isUsed: now.isCovered,
      onPress: () => handleAdd(now),
    };
  });

  const handleAddLine = () =>
    showMenu(
      'Which material?',
      [...figuresById.values()].map((figures) => ({
        label: figures.material.name,
        detail: describeGap(figures),
        icon: figures.isCovered ? 'checkmark-circle-outline' : 'add-circle-outline',
        onPress: () => handleAdd(figures),
      })),
    );

  return (
    <LineChips
      title={offers.length > 0 ? 'Still to buy' : 'Nothing else is missing'}
      aside={<AddAll {...props} />}
      offers={offers}
      onAddLine={handleAddLine}
    />
  );
}
