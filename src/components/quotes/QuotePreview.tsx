import { useWatch } from 'react-hook-form';
import { compare } from '@/planning/comparison';
import { quoteRules, type QuoteValues } from '@/planning/input/quoteForm';
import { readNumber } from '@/planning/input/readNumber';
import type { MaterialEntry, Quote } from '@/planning/records';
import {
  formatCount,
  formatMoney,
  formatPer,
  formatQuantity,
  formatUnitPrice,
} from '@/planning/wording/format';
import { moreOrLess, quoteName } from '@/planning/wording/phrases';
import { Card } from '../ui/Card';
import type { Form } from '../ui/form/useField';
import { Caption, Span, Text } from '../ui/Text';
import { JobCost } from './JobCost';

interface OutcomeProps {
  draft: Quote;
  material: MaterialEntry;
  currency: string;
}

function Outcome({ draft, material, currency }: OutcomeProps) {
  const { unit } = material;
  const quotes = [...material.quotes.filter(({ id }) => id !== draft.id), draft];
  const { needed, options } = compare(material, quotes);
  const option = options.find(({ quote }) => quote === draft);
  if (!option) return null;
  const rival = options.find((other) => other !== option);
  const gap = option.cost.minus(rival?.cost ?? 0);
  return (
    <>
      <JobCost cover={option} needed={needed} currency={currency}>
        <Caption>For this job</Caption>
        <Text weight="semibold">
          {formatCount(option.packs, 'pack')} · {formatQuantity(option.surplus, unit)} surplus
        </Text>
      </JobCost>
      <Caption>
        {formatUnitPrice(option.unitPrice, (amount) => formatMoney(amount, currency))}{' '}
        {formatPer(option.unitPrice, unit)}
        {rival && (
          <>
            {' · '}
            <Span color={gap.gt(0) ? 'warning' : 'accent'}>
              {gap.eq(0) ? 'the same' : moreOrLess(gap, currency)}
            </Span>
            {gap.eq(0) ? ' as ' : ' than '}
            {quoteName(rival.quote, { quotes, unit }, currency)}
          </>
        )}
      </Caption>
    </>
  );
}

export interface QuotePreviewProps extends Omit<OutcomeProps, 'draft'> {
  form: Form<QuoteValues>;
  /** The quote being edited, which is then no rival to itself. */
  quoteId?: string;
}

/** What the quote would mean for the job, as it is typed. */
export function QuotePreview({ form, quoteId = '', material, currency }: QuotePreviewProps) {
  const [label, sizeText, priceText] = useWatch({
    control: form.control,
    name: ['label', 'packSize', 'packPrice'],
  });
  const rules = quoteRules(material.unit, currency);
  const packSize = readNumber(sizeText, rules.packSize).value;
  const packPrice = readNumber(priceText, rules.packPrice).value;
  return (
    <Card className="min-h-30 justify-center gap-1.5">
      {packSize === undefined || packPrice === undefined ? (
        <Text size="label" color="muted" className="px-6 text-center">
          Enter a pack size and price to see what the whole job would cost.
        </Text>
      ) : (
        <Outcome
          draft={{ id: quoteId, materialId: material.id, label, packSize, packPrice, note: '' }}
          material={material}
          currency={currency}
        />
      )}
    </Card>
  );
}
