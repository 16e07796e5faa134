import { startTransition, useOptimistic } from 'react';
import { ToBuyList } from '@/components/toBuy/ToBuyList';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/Screen';
import { useStack } from '@/navigation/routes';
import { costOf, isRowToBuy } from '@/planning/listToBuy';
import type { MaterialFigures } from '@/planning/materialFigures';
import type { ProjectPlan } from '@/planning/projectPlan';
import { formatMoney } from '@/planning/wording/format';
import { useRuntime } from '@/store/hooks';
import { attempt } from '../failures/attempt';

type Ticks = Record<string, boolean | undefined>;

const NONE_PENDING: Ticks = {};

export function ToBuyTab({ plan }: { plan: ProjectPlan }) {
  const { actions, device } = useRuntime();
  const navigation = useStack();
  const { id: projectId, currencyCode } = plan.project;
  // A tick shows at once, and is taken back if the write fails.
  const [pending, showTicks] = useOptimistic(NONE_PENDING, (shown, more: Ticks) => ({
    ...shown,
    ...more,
  }));
  const isTicked = ({ material }: MaterialFigures) => pending[material.id] ?? material.isTicked;
  const ticked = plan.shortages.filter(isRowToBuy).filter(isTicked);

  function handleTick(materialIds: string[], value: boolean) {
    device.playHaptic();
    startTransition(() => {
      showTicks(Object.fromEntries(materialIds.map((id) => [id, value])));
      return attempt('Could not keep the tick', () =>
        actions.markMaterials(projectId, materialIds, { isTicked: value }),
      );
    });
  }

  const handleOpen = (materialId: string) =>
    navigation.navigate('Material', { projectId, materialId });
  const handleRecord = () =>
    navigation.navigate('Purchase', {
      projectId,
      quoteIds: ticked.map(({ choice }) => choice.quote.id),
    });

  return (
    <>
      <ToBuyList plan={plan} isTicked={isTicked} onTick={handleTick} onOpen={handleOpen} />
      <ScreenFooter>
        {ticked.length > 0 ? (
          <Button
            label={`Record ${ticked.length} ticked`}
            detail={formatMoney(costOf(ticked), currencyCode)}
            onPress={handleRecord}
            className="grow"
          />
        ) : (
          <Button label="Record purchase" icon="add" onPress={handleRecord} className="grow" />
        )}
      </ScreenFooter>
    </>
  );
}
