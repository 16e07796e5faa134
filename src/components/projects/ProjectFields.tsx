import { useWatch } from 'react-hook-form';
import { currencyName, searchCurrencies, suggestCurrencies } from '@/planning/input/currencies';
import { projectRules, type ProjectValues } from '@/planning/input/projectForm';
import type { ProjectPlan } from '@/planning/projectPlan';
import { NumberField } from '../numbers/NumberField';
import { ChipRow } from '../ui/Chip';
import { Suggestions } from '../ui/form/Suggestions';
import { TextField } from '../ui/form/TextField';
import type { Form } from '../ui/form/useField';
import { Notice } from '../ui/Notice';

interface ProjectFieldsProps {
  form: Form<ProjectValues>;
  /** The project being edited. */
  plan?: ProjectPlan;
}

export function ProjectFields({ form, plan }: ProjectFieldsProps) {
  const code = useWatch({ control: form.control, name: 'currencyCode' }).trim().toUpperCase();
  const name = currencyName(code);
  const isLocked = !!plan?.purchases.length;
  const relabelsQuotes =
    !!name &&
    code !== plan?.project.currencyCode &&
    plan?.materials.some(({ material }) => material.quotes.length > 0);
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Name"
        placeholder="Bathroom, garden fence…"
        next={isLocked ? 'budget' : 'currencyCode'}
        autoFocus
      />
      <TextField
        form={form}
        name="currencyCode"
        label="Currency"
        next="budget"
        suffix={name}
        isUnfinished={!name && searchCurrencies(code).length > 0}
        readOnly={isLocked}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
      />
      {isLocked ? (
        <Notice
          tone="neutral"
          icon="lock-closed-outline"
          text="The currency is fixed while this project has purchases."
        />
      ) : (
        <ChipRow>
          <Suggestions form={form} name="currencyCode" options={suggestCurrencies(code)} />
        </ChipRow>
      )}
      {relabelsQuotes && (
        <Notice
          tone="warning"
          icon="warning-outline"
          text={`Prices keep their numbers and will show in ${code}. Nothing is converted.`}
        />
      )}
      <NumberField
        form={form}
        name="budget"
        label="Budget"
        placeholder="Optional"
        rule={projectRules(code).budget}
      />
    </>
  );
}
