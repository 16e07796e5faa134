import { View } from 'react-native';
import type { ProjectPlan } from '@/planning/projectPlan';
import {
  describeForecast,
  describeStillToBuy,
  describeVariance,
} from '@/planning/wording/findings';
import { formatMoney } from '@/planning/wording/format';
import { isLongAmount } from '../ui/Amount';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Spread } from '../ui/Spread';
import { Caption, Text } from '../ui/Text';
import { FindingLine } from './FindingLine';

interface ForecastProps {
  plan: ProjectPlan;
  onOpenList: () => void;
  onRecordPurchase: () => void;
}

/** Where an active project's spending is heading. */
export function Forecast({ plan, onOpenList, onRecordPurchase }: ForecastProps) {
  const { project, totals, purchases } = plan;
  const { cost, state, leftOut } = describeStillToBuy(plan);
  const forecast = formatMoney(totals.forecast, project.currencyCode);
  return (
    <Spread className="rounded-card bg-card pr-4">
      <Pressable
        role="button"
        accessibilityHint="Opens the list to buy"
        onPress={onOpenList}
        className={`min-h-11 max-w-full grow justify-center py-3.5 pl-4 active:opacity-60 ${isLongAmount(forecast) ? 'basis-full' : 'basis-text-lg'}`}
      >
        <View className="flex-row items-center gap-0.5">
          <Text weight="semibold">{state ?? `${cost} still to buy`}</Text>
          <Icon name="chevron-forward" size={15} color="muted" />
        </View>
        {!!cost && <Caption>Heading for {forecast} in all</Caption>}
        {!!leftOut && <Caption>Leaves out {leftOut}</Caption>}
        <FindingLine finding={describeForecast(plan)} />
        {totals.hasPlan && purchases.length > 0 && (!cost || totals.variance.gt(0)) && (
          <FindingLine finding={describeVariance(plan)} />
        )}
      </Pressable>
      <Button
        label="Record purchase"
        variant="tint"
        isCompact
        onPress={onRecordPurchase}
        className="my-3 ml-auto"
      />
    </Spread>
  );
}
