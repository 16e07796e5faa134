import { ReadOnlyBanner } from '@/components/projects/ReadOnlyBanner';
import { ReadOnlyPurchase } from '@/components/purchases/ReadOnlyPurchase';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ScreenProps } from '@/navigation/routes';
import { isActive } from '@/planning/lifecycle';
import { PURCHASE_WORDS } from '@/planning/wording/purchases';
import { usePlan } from '@/store/hooks';
import { PhotoTray } from '../photos/PhotoTray';
import { useProjectCommands } from '../projects/useProjectCommands';
import { PurchaseEditor } from './PurchaseEditor';

/** A purchase is a form while its project is active, and a record after that. */
export function PurchaseScreen({ route, navigation }: ScreenProps<'Purchase'>) {
  const { projectId, purchaseId } = route.params;
  const plan = usePlan(projectId);
  const { reopen } = useProjectCommands();
  const purchase = plan.purchases.find(({ id }) => id === purchaseId);

  if (!purchase || isActive(plan.project)) {
    return <PurchaseEditor {...route.params} />;
  }
  return (
    <Screen>
      <ScreenHeader title={PURCHASE_WORDS[purchase.kind].noun} onExit={navigation.goBack} />
      <ScreenBody>
        <ReadOnlyBanner project={plan.project} onReopen={reopen} />
        <ReadOnlyPurchase purchase={purchase} plan={plan} />
        <PhotoTray projectId={projectId} ownerType="batch" ownerId={purchase.id} isReadOnly />
      </ScreenBody>
    </Screen>
  );
}
