import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

function translateIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === '') return t('validation.required');
  switch (issue.code) {
    case 'invalid_type':
      return t(Number.isNaN(issue.input) ? 'validation.number' : 'validation.integer');
    case 'too_small':
      return t(issue.inclusive ? 'validation.minimum' : 'validation.greaterThan', { limit: issue.minimum });
    case 'too_big':
      if (issue.origin === 'string') return t('validation.maximumLength', { limit: issue.maximum });
      return t(issue.inclusive ? 'validation.maximum' : 'validation.lessThan', { limit: issue.maximum });
    default:
      return t('validation.invalid');
  }
}

/** A form that `schema` validates, with translated messages. A message set on the schema takes precedence. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => translateIssue(t, issue as z.core.$ZodRawIssue) }),
  });
}
