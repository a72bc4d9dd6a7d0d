import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import type { StoredValue } from '../db/key-value-store';
import { useSession } from '../sync/session-context';

/** React Hook Form needs null for a cleared field, and record schemas need the field to be absent. */
function omitNullFields<Values>(values: Values): Values {
  return JSON.parse(JSON.stringify(values, (_key, value: unknown) => value ?? undefined)) as Values;
}

/** A form whose values have the shape of a domain schema, so that the form and the server share its rules. */
export function useValidatedForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values> {
  return useForm<Values>({
    defaultValues,
    resolver: (values, context, options) => zodResolver(schema)(omitNullFields(values), context, options),
  });
}

/** A validated form whose values survive closing the app. Call `draft.clear()` after saving them. */
export function useDraftForm<Values extends FieldValues>(
  draftKey: string,
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): { form: UseFormReturn<Values>; draft: StoredValue<Values> } {
  const { keyValues } = useSession();
  const [draft] = useState(() => keyValues.getEntry<Values>(`draft:${draftKey}`));
  const [initialValues] = useState(() => Object.assign({}, defaultValues, draft.get()));
  const form = useValidatedForm(schema, initialValues);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // Events with no field name, such as a reset, are not edits.
        callback: ({ name, values }) => {
          if (name !== undefined) void draft.set(values);
        },
      }),
    [form, draft],
  );

  return { form, draft };
}
