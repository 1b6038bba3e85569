import {
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type FieldValues,
  type ResolverResult,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

import { useFieldRefusal } from '@/hooks/commands/useFieldRefusal';
import { useDeviceRegion } from '@/hooks/useDeviceRegion';
import type { Refusal } from '@/shared/refusals';
import type { ParseResult } from '@/shared/text/parseResult';

interface SchemaFormOptions<Values extends FieldValues, Output> {
  /** The schema that the server also applies, normally a command's input. */
  schema: z.ZodType<Output>;
  defaultValues: Values;
  /** Converts fields that are typed as text, such as amounts, to the values that `schema` expects. */
  parseFields?: (values: Values, locale: string) => { [Field in keyof Values]?: ParseResult<unknown> };
  /** The server's latest refusal. One that names a field is shown beside that field. */
  refusal?: Refusal | null;
}

/** A react-hook-form form that is validated by the same schema as its command. */
export function useSchemaForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  parseFields,
  refusal,
}: SchemaFormOptions<Values, Output>): UseFormReturn<Values, unknown, Output> {
  const { locale } = useDeviceRegion();

  function resolveValues(values: Values): ResolverResult<Values, Output> {
    const input: FieldValues = { ...values };
    const errors: Record<string, FieldError> = {};
    const parsedFields: Record<string, ParseResult<unknown> | undefined> =
      parseFields?.(values, locale) ?? {};
    for (const [field, parsed] of Object.entries(parsedFields)) {
      if (parsed?.ok) input[field] = parsed.value;
      else if (parsed) errors[field] = { type: 'parse', message: parsed.message };
    }

    const result = schema.safeParse(input);
    for (const { path, message } of result.error?.issues ?? [])
      errors[String(path[0])] ??= { type: 'schema', message };
    if (result.success && Object.keys(errors).length === 0) return { values: result.data, errors: {} };
    return { values: {}, errors: errors as FieldErrors<Values> };
  }

  const form = useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: resolveValues,
  });
  useFieldRefusal(form.setError, refusal);
  return form;
}
