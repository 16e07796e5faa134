import { findFigures, type ProjectPlan } from '@/planning/projectPlan';
import type { Line, PurchaseEntry } from '@/planning/records';
import { formatMoney } from '@/planning/wording/format';
import { describePacks } from '@/planning/wording/phrases';
import { describeDayAndStore, PURCHASE_WORDS } from '@/planning/wording/purchases';
import { Amount } from '../ui/Amount';
import { Card, RowsCard } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Section } from '../ui/Section';
import { Lead, Spread } from '../ui/Spread';
import { Caption, Text } from '../ui/Text';

function LineRecord({ line, plan }: { line: Line; plan: ProjectPlan }) {
  const material = findFigures(plan, line.materialId)?.material;
  if (!material) return null;
  const quote = material.quotes.find(({ id }) => id === line.quoteId);
  return (
    <Spread accessible className="py-3">
      <Lead>
        <Text size="row" weight="semibold">
          {material.name}
        </Text>
        <Caption>
          {describePacks(line.packsBought, line.packSize, material.unit)}
          {quote && ` · ${quote.label}`}
        </Caption>
      </Lead>
      {line.linePrice !== null && (
        <Amount weight="semibold">{formatMoney(line.linePrice, plan.project.currencyCode)}</Amount>
      )}
    </Spread>
  );
}

interface ReadOnlyPurchaseProps {
  purchase: PurchaseEntry;
  plan: ProjectPlan;
}

/** A purchase as it reads in a project that can no longer be changed. */
export function ReadOnlyPurchase({ purchase, plan }: ReadOnlyPurchaseProps) {
  return (
    <>
      <Card accessible>
        <Caption>{PURCHASE_WORDS[purchase.kind].amount}</Caption>
        <Figure>{formatMoney(purchase.amountPaid, plan.project.currencyCode)}</Figure>
        <Caption>{describeDayAndStore(purchase)}</Caption>
        {!!purchase.note && <Text className="pt-2">{purchase.note}</Text>}
      </Card>
      {purchase.lines.length > 0 && (
        <Section title={PURCHASE_WORDS[purchase.kind].lines}>
          <RowsCard>
            {purchase.lines.map((line) => (
              <LineRecord key={line.id} line={line} plan={plan} />
            ))}
          </RowsCard>
        </Section>
      )}
    </>
  );
}
