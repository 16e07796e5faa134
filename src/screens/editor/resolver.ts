import { set, type FieldValues, type Resolver } from 'react-hook-form';
import { getDotPath, safeParse } from 'valibot';
import type { DecimalMark } from '@/planning/input/fieldRules';
import type { FormReader } from '@/planning/input/form';

/** Has React Hook Form read and check a form with its reader. */
export const resolverFor =
  <Values extends FieldValues, Input>(
    reader: FormReader<Values, Input>,
    mark: DecimalMark,
  ): Resolver<Values, unknown, Input> =>
  (values) => {
    const result = safeParse(reader.schema, reader.read(values, mark), { abortPipeEarly: true });
    if (result.success) return { values: result.output, errors: {} };
    const errors = {};
    for (const issue of result.issues) {
      set(errors, getDotPath(issue) ?? 'root', { type: issue.type, message: issue.message });
    }
    return { values: {}, errors };
  };
