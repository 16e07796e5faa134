import { FlatList, View } from 'react-native';
import { isRowToBuy, listToBuy, type StoreToVisit } from '@/planning/listToBuy';
import type { MaterialFigures } from '@/planning/materialFigures';
import type { ProjectPlan } from '@/planning/projectPlan';
import { describeStillToBuy } from '@/planning/wording/findings';
import { CardSlice } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Figure } from '../ui/Figure';
import { Emblem } from '../ui/Icon';
import { Caption, Text } from '../ui/Text';
import { StoreHeading, TickRow, UnplannedRow } from './ToBuyRows';

type Place = { isFirst: boolean; isLast: boolean };

/** The list is flat, so that only what is in view is drawn. */
type Item = { key: string } & (
  | { kind: 'store'; store: StoreToVisit }
  | { kind: 'not planned' }
  | { kind: 'row'; figures: MaterialFigures; place: Place }
);

const rowItems = (rows: readonly MaterialFigures[]) =>
  rows.map((figures, index): Item => ({
    kind: 'row',
    key: `row ${figures.material.id}`,
    figures,
    place: { isFirst: index === 0, isLast: index === rows.length - 1 },
  }));

function itemsOf({ shortages }: ProjectPlan): Item[] {
  const { stores, unplanned } = listToBuy(shortages);
  const items = stores.flatMap((store): Item[] => [
    { kind: 'store', key: `store ${store.name}`, store },
    ...rowItems(store.rows),
  ]);
  if (unplanned.length === 0) return items;
  return [...items, { kind: 'not planned', key: 'not planned' }, ...rowItems(unplanned)];
}

function Total({ plan }: { plan: ProjectPlan }) {
  const { cost, state, leftOut } = describeStillToBuy(plan);
  if (!cost) {
    return (
      <Text size="figure" weight="bold" className="pt-1">
        {state}
      </Text>
    );
  }
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Figure>{cost}</Figure>
      <Caption>still to buy{leftOut && `, and ${leftOut}`}</Caption>
    </View>
  );
}

interface ToBuyListProps {
  plan: ProjectPlan;
  isTicked: (row: MaterialFigures) => boolean;
  onTick: (materialIds: string[], isTicked: boolean) => void;
  onOpen: (materialId: string) => void;
}

export function ToBuyList({ plan, isTicked, onTick, onOpen }: ToBuyListProps) {
  const currency = plan.project.currencyCode;
  const items = itemsOf(plan);

  function renderItem({ item }: { item: Item }) {
    if (item.kind === 'store') {
      return (
        <StoreHeading
          store={item.store}
          currency={currency}
          isAllTicked={item.store.rows.every(isTicked)}
          onTick={onTick}
        />
      );
    }
    if (item.kind === 'not planned') {
      return (
        <Text role="heading" size="row" weight="semibold" color="warning" className="pb-2.5 pt-4">
          Not planned
        </Text>
      );
    }
    const { figures, place } = item;
    return (
      <CardSlice {...place}>
        {isRowToBuy(figures) ? (
          <TickRow
            row={figures}
            currency={currency}
            isTicked={isTicked(figures)}
            onTick={onTick}
            onOpen={onOpen}
          />
        ) : (
          <UnplannedRow figures={figures} onOpen={onOpen} />
        )}
      </CardSlice>
    );
  }

  return (
    <FlatList
      tabIndex={0}
      data={items}
      renderItem={renderItem}
      initialNumToRender={10}
      windowSize={5}
      contentContainerClassName="grow px-4 pb-6"
      ListHeaderComponent={items.length > 0 ? <Total plan={plan} /> : null}
      ListEmptyComponent={
        <View className="grow justify-center pb-12">
          {plan.materials.length > 0 ? (
            <EmptyState
              illustration={<Emblem name="checkmark-done" />}
              title="Nothing left to buy"
              text="You have what the job needs. Packs that you do not open can go back, under Bought."
            />
          ) : (
            <EmptyState
              illustration={<Emblem name="cart-outline" />}
              title="No list yet"
              text="Add materials and select a quote for each. They then stand here, store by store."
            />
          )}
        </View>
      }
    />
  );
}
