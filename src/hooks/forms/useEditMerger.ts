import type { FieldValues, FormState } from 'react-hook-form';

/**
 * Returns a function that replaces each submitted value that the user did not edit with that of `liveRecord`, so that
 * saving does not revert a change that synced while the form was open. `liveRecord` is undefined for a new record.
 */
export function useEditMerger<Input extends FieldValues>(
  { formState: { dirtyFields } }: { formState: FormState<Input> },
  liveRecord: object | undefined,
): <Values extends object>(values: Values) => Values {
  return (values) => {
    if (!liveRecord) return values;
    const uneditedKeys = Object.keys(values).filter((key) => !Reflect.get(dirtyFields, key));
    return {
      ...values,
      ...Object.fromEntries(uneditedKeys.map((key) => [key, Reflect.get(liveRecord, key)])),
    };
  };
}
