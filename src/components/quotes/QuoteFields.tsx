import { isPartBought } from '@/planning/materialFigures';
import { formatQuantity } from '@/planning/wording/format';
import { ChipRow } from '../ui/Chip';
import { Suggestions } from '../ui/form/Suggestions';
import { TextField } from '../ui/form/TextField';
import { Span, Text } from '../ui/Text';
import { PackFields, type PackFieldsProps } from './PackFields';
import { QuotePreview } from './QuotePreview';

interface QuoteFieldsProps extends PackFieldsProps {
  quoteId: string;
  stores: readonly string[];
}

export function QuoteFields({ quoteId, stores, ...props }: QuoteFieldsProps) {
  const { form, figures } = props;
  const { name, unit, alreadyHave } = figures.material;
  const [quantity, meaning] = isPartBought(figures)
    ? [figures.shortage, 'still short']
    : [figures.toBuy, alreadyHave ? 'to buy' : 'needed'];
  return (
    <>
      <Text color="muted">
        {name} · <Span>{formatQuantity(quantity, unit)}</Span> {meaning}
      </Text>
      <TextField
        form={form}
        name="label"
        label="Store or brand"
        next="packSize"
        autoCapitalize="words"
        autoFocus
      />
      {stores.length > 0 && (
        <ChipRow>
          <Suggestions form={form} name="label" options={stores} next="packSize" />
        </ChipRow>
      )}
      <PackFields {...props} />
      <QuotePreview {...props} quoteId={quoteId} />
      <TextField form={form} name="note" label="Note" placeholder="Optional" multiline />
    </>
  );
}
