import { FlatList, View } from 'react-native';
import { ReadOnlyBanner } from '@/components/projects/ReadOnlyBanner';
import { PurchaseRow } from '@/components/purchases/PurchaseRow';
import { ShoppingList } from '@/components/purchases/ShoppingList';
import { Spending } from '@/components/purchases/Spending';
import { Button } from '@/components/ui/Button';
import { CardSlice } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Emblem } from '@/components/ui/Icon';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/navigation/routes';
import { isActive } from '@/planning/lifecycle';
import type { PurchaseEntry } from '@/planning/records';
import { latestPurchases, shoppingList } from '@/planning/shopping';
import { formatDay } from '@/planning/wording/dates';
import { describeLines } from '@/planning/wording/phrases';
import { usePlan } from '@/store/hooks';
import { useProjectCommands } from '../projects/useProjectCommands';

export function PurchasesScreen({ route, navigation }: ScreenProps<'Purchases'>) {
  const { projectId } = route.params;
  const plan = usePlan(projectId);
  const { project } = plan;
  const { reopen } = useProjectCommands();
  const purchases = latestPurchases(plan.purchases);
  const canEdit = isActive(project);
  const handleOpen = (purchaseId?: string) =>
    navigation.navigate('Purchase', { projectId, purchaseId });

  function renderPurchase({ item, index }: { item: PurchaseEntry; index: number }) {
    const startsDay = purchases[index - 1]?.date !== item.date;
    return (
      <>
        {startsDay && (
          <View className="py-2">
            <Section title={formatDay(item.date)} />
          </View>
        )}
        <CardSlice isFirst={startsDay} isLast={purchases[index + 1]?.date !== item.date}>
          <PurchaseRow
            purchase={item}
            detail={describeLines(item, plan)}
            currency={project.currencyCode}
            onOpen={handleOpen}
          />
        </CardSlice>
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Purchases" onExit={navigation.goBack} />
      <FlatList
        tabIndex={0}
        data={purchases}
        renderItem={renderPurchase}
        initialNumToRender={5}
        windowSize={5}
        contentContainerClassName="px-4 pb-6 pt-1"
        ListHeaderComponent={
          <View className="gap-2.5">
            <ReadOnlyBanner project={project} onReopen={reopen} />
            <Spending plan={plan} />
            {plan.shortages.length > 0 && (
              <Section title="Still to buy">
                <ShoppingList items={shoppingList(plan)} currency={project.currencyCode} />
              </Section>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<Emblem name="receipt-outline" />}
            title="No purchases yet"
            text={`${canEdit ? 'Back from the shop,' : 'Reopen the project to'} record what you bought and what you paid.`}
          />
        }
      />
      {canEdit && (
        <ScreenFooter>
          <Button label="Record purchase" icon="add" onPress={handleOpen} className="grow" />
        </ScreenFooter>
      )}
    </Screen>
  );
}
