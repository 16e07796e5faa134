import { quoteRules } from '@/planning/input/quoteForm';
import { neededFor } from '@/planning/packs';
import { currencySymbol, formatQuantity } from '@/planning/wording/format';
import { NumberField } from '../numbers/NumberField';
import { ChipRow } from '../ui/Chip';
import { FieldPair } from '../ui/form/FieldPair';
import { Suggestions } from '../ui/form/Suggestions';
import { TextField } from '../ui/form/TextField';
import { Span, Text } from '../ui/Text';
import { QuotePreview, type QuotePreviewProps } from './QuotePreview';

interface QuoteFieldsProps extends QuotePreviewProps {
  stores: readonly string[];
}

export function QuoteFields({ form, material, currency, quoteId, stores }: QuoteFieldsProps) {
  const { name, unit } = material;
  const rules = quoteRules(unit, currency);
  return (
    <>
      <Text color="muted">
        {name} · <Span>{formatQuantity(neededFor(material), unit)}</Span> needed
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
      <FieldPair>
        <NumberField
          form={form}
          name="packSize"
          label="Pack size"
          rule={rules.packSize}
          suffix={unit}
          next="packPrice"
        />
        <NumberField
          form={form}
          name="packPrice"
          label="Pack price"
          rule={rules.packPrice}
          prefix={currencySymbol(currency)}
        />
      </FieldPair>
      <QuotePreview form={form} material={material} currency={currency} quoteId={quoteId} />
      <TextField form={form} name="note" label="Note" placeholder="Optional" multiline />
    </>
  );
}
