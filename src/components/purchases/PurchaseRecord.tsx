import { formatMoney } from '@/planning/format';
import { describePacks, describeTrip } from '@/planning/phrases';
import { findMaterial, type ProjectPlan } from '@/planning/projectPlan';
import type { BatchEntry, Line } from '@/planning/records';
import { Card, RowsCard } from '../ui/Card';
import { Section } from '../ui/Section';
import { Lead, Spread } from '../ui/Spread';
import { Figure } from '../ui/Figure';
import { Caption, Text } from '../ui/Text';

function LineRecord({ line, plan }: { line: Line; plan: ProjectPlan }) {
  const material = findMaterial(plan, line.materialId)?.material;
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
        <Text weight="semibold">{formatMoney(line.linePrice, plan.project.currencyCode)}</Text>
      )}
    </Spread>
  );
}

interface PurchaseRecordProps {
  batch: BatchEntry;
  plan: ProjectPlan;
}

/** A purchase as it reads in a project that can no longer be changed. */
export function PurchaseRecord({ batch, plan }: PurchaseRecordProps) {
  return (
    <>
      <Card accessible>
        <Caption>Amount paid</Caption>
        <Figure>{formatMoney(batch.amountPaid, plan.project.currencyCode)}</Figure>
        <Caption>{describeTrip(batch)}</Caption>
        {!!batch.note && <Text className="pt-2">{batch.note}</Text>}
      </Card>
      {batch.lines.length > 0 && (
        <Section title="What you bought">
          <RowsCard>
            {batch.lines.map((line) => (
              <LineRecord key={line.id} line={line} plan={plan} />
            ))}
          </RowsCard>
        </Section>
      )}
    </>
  );
}
