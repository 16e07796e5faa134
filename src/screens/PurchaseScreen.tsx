import { ReadOnlyBanner } from '@/components/projects/ReadOnlyBanner';
import { PurchaseRecord } from '@/components/purchases/PurchaseRecord';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ScreenProps } from '@/navigation/routes';
import { isActive } from '@/planning/lifecycle';
import { usePlan } from '@/store/hooks';
import { PhotoTray } from './parts/PhotoTray';
import { PurchaseEditor } from './parts/PurchaseEditor';
import { useProjectCommands } from './parts/useProjectCommands';

/** A purchase is a form while its project is active, and a record after that. */
export function PurchaseScreen({ route, navigation }: ScreenProps<'Purchase'>) {
  const { projectId, batchId, resumed } = route.params;
  const plan = usePlan(projectId);
  const { reopen } = useProjectCommands();
  const batch = plan.batches.find(({ id }) => id === batchId);

  if (!batch || isActive(plan.project)) {
    return <PurchaseEditor plan={plan} batch={batch} resumed={resumed?.values} />;
  }
  return (
    <Screen>
      <ScreenHeader title="Purchase" onExit={navigation.goBack} />
      <ScreenBody>
        <ReadOnlyBanner project={plan.project} onReopen={reopen} />
        <PurchaseRecord batch={batch} plan={plan} />
        <PhotoTray noun="receipt" photos={batch.photos} />
      </ScreenBody>
    </Screen>
  );
}
