import { useWatch } from 'react-hook-form';
import { isPartBought } from '@/planning/materialFigures';
import type { Pack } from '@/planning/packs';
import { formatCount, formatQuantity } from '@/planning/wording/format';
import { verdictOnTyped } from '@/planning/wording/verdict';
import { Card } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { AS_TYPED } from '../ui/form/useField';
import { Spread } from '../ui/Spread';
import { Caption, Text } from '../ui/Text';
import { JobCost } from './JobCost';
import { useTypedPack, type PackFieldsProps } from './PackFields';

const MOODS = { good: 'accent', neutral: 'ink', bad: 'warning' } as const;

interface QuotePreviewProps extends PackFieldsProps {
  quoteId: string;
}

function Outcome({ form, figures, currency, quoteId, pack }: QuotePreviewProps & { pack: Pack }) {
  const [label, selects] = useWatch({ control: form.control, name: ['label', 'selects'] });
  const { material, purchased } = figures;
  const quote = { ...pack, id: quoteId, materialId: material.id, label, note: '' };
  const { offer, quantity, headline, detail, mood } = verdictOnTyped(quote, figures, currency);
  return (
    <Card className="min-h-32 gap-1 pb-0">
      <JobCost cover={offer} needed={quantity} currency={currency}>
        <Text size="heading" weight="bold" color={MOODS[mood]}>
          {headline}
        </Text>
        <Caption>{detail}</Caption>
      </JobCost>
      <Spread className="min-h-11">
        <Caption>
          {formatCount(offer.packs, 'pack')} · {formatQuantity(offer.surplus, material.unit)}{' '}
          surplus
        </Caption>
        {purchased.eq(0) && material.selectedQuoteId !== quoteId && (
          <Checkbox
            label="Select this quote"
            isChecked={selects}
            onChange={(isChecked) => form.setValue('selects', isChecked, AS_TYPED)}
            className="gap-2"
          >
            <Caption weight="semibold" color="accent">
              Select this quote
            </Caption>
          </Checkbox>
        )}
      </Spread>
    </Card>
  );
}

/** What the quote would mean for the job, as it is typed. */
export function QuotePreview(props: QuotePreviewProps) {
  const pack = useTypedPack(props);
  if (pack) return <Outcome {...props} pack={pack} />;
  return (
    <Card className="min-h-32 justify-center">
      <Text size="label" color="muted" className="px-6 text-center">
        Enter a pack size and price to see what{' '}
        {isPartBought(props.figures) ? 'finishing' : 'the whole job'} would cost.
      </Text>
    </Card>
  );
}
