import { View } from 'react-native';
import type { Decimal } from '@/planning/decimal';
import type { ProjectPlan, Totals } from '@/planning/projectPlan';
import type { Project } from '@/planning/records';
import { describeForecast, whatIsOverBudget } from '@/planning/wording/findings';
import { formatCount, formatMoney } from '@/planning/wording/format';
import { Badge, type BadgeProps } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Stat } from '../ui/Stat';
import { Caption, Text } from '../ui/Text';
import { BudgetMeter } from './BudgetMeter';
import { FindingLine } from './FindingLine';
import { STATUS_BADGES } from './statusBadges';

function budgetBadge(totals: Totals, currency: string): BadgeProps {
  const remaining = totals.budgetRemaining;
  if (!remaining) return { label: 'No budget', tone: 'neutral' };
  if (remaining.eq(0)) return { label: 'On budget', tone: 'accent' };
  const amount = formatMoney(remaining, currency);
  return remaining.gt(0)
    ? { label: `${amount} left`, tone: 'accent' }
    : { label: `${whatIsOverBudget(totals)} ${amount} over`, tone: 'danger', icon: 'alert-circle' };
}

interface ProjectCardProps {
  project: Project;
  /** Undefined while the project's contents are being read. */
  plan: ProjectPlan | undefined;
  onOpen: () => void;
  onMenu: () => void;
}

export function ProjectCard({ project, plan, onOpen, onMenu }: ProjectCardProps) {
  const { name, status, currencyCode } = project;
  const money = (amount?: Decimal) => (amount ? formatMoney(amount, currencyCode) : '…');
  return (
    <View>
      <Pressable
        role="button"
        onPress={onOpen}
        className="gap-2.5 rounded-card bg-card px-4 py-3.5 active:opacity-70"
      >
        <View className="pr-9">
          <Text size="heading" weight="semibold">
            {name}
          </Text>
          <Caption>
            {STATUS_BADGES[status].label} · {currencyCode}
            {plan && ` · ${formatCount(plan.materials.length, 'material')}`}
          </Caption>
        </View>
        <View className="flex-row flex-wrap items-end gap-x-5 gap-y-1">
          <Stat label="Planned" value={money(plan?.totals.planned)} />
          <Stat label="Paid" value={money(plan?.totals.actual)} />
          <View className="ml-auto max-w-full">
            {plan && <Badge {...budgetBadge(plan.totals, currencyCode)} />}
          </View>
        </View>
        {plan && <BudgetMeter plan={plan} on="card" />}
        {plan && <FindingLine finding={describeForecast(plan)} />}
      </Pressable>
      <IconButton
        label={`More for ${name}`}
        icon="ellipsis-horizontal"
        color="muted"
        onPress={onMenu}
        className="absolute right-1.5 top-2.5"
      />
    </View>
  );
}
