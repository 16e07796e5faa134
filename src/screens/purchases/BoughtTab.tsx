import { FlatList, View } from 'react-native';
import { ReadOnlyBanner } from '@/components/projects/ReadOnlyBanner';
import { PurchaseRow } from '@/components/purchases/PurchaseRow';
import { Spending } from '@/components/purchases/Spending';
import { Button } from '@/components/ui/Button';
import { CardSlice } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Emblem } from '@/components/ui/Icon';
import { ScreenFooter } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useStack } from '@/navigation/routes';
import { latestPurchases } from '@/planning/ledger';
import { isActive } from '@/planning/lifecycle';
import type { ProjectPlan } from '@/planning/projectPlan';
import type { PurchaseEntry } from '@/planning/records';
import { formatDay } from '@/planning/wording/dates';
import { describeLines } from '@/planning/wording/purchases';
import { useProjectCommands } from '../projects/useProjectCommands';

export function BoughtTab({ plan }: { plan: ProjectPlan }) {
  const navigation = useStack();
  const { reopen } = useProjectCommands();
  const { project } = plan;
  const projectId = project.id;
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
    <>
      <FlatList
        tabIndex={0}
        data={purchases}
        renderItem={renderPurchase}
        initialNumToRender={5}
        windowSize={5}
        contentContainerClassName="px-4 pb-6"
        ListHeaderComponent={
          <View className="gap-2.5">
            <ReadOnlyBanner project={project} onReopen={reopen} />
            <Spending plan={plan} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<Emblem name="receipt-outline" />}
            title={canEdit ? 'No purchases yet' : 'No purchases'}
            text={
              canEdit
                ? 'Back from the shop, record what you bought and what you paid.'
                : 'None were recorded for this project.'
            }
          />
        }
      />
      {canEdit && (
        <ScreenFooter>
          {purchases.length > 0 && (
            <Button
              label="Record return"
              variant="tint"
              onPress={() => navigation.navigate('Purchase', { projectId, kind: 'return' })}
              className="grow"
            />
          )}
          <Button label="Record purchase" icon="add" onPress={handleOpen} className="grow" />
        </ScreenFooter>
      )}
    </>
  );
}
