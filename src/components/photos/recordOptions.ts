import type { ChoiceOption } from '../ui';

/** An option for no record, then one for each of `records`. */
export function listRecordOptions(
  records: readonly { id: string; name: string }[],
  emptyLabel: string,
): ChoiceOption<string | undefined>[] {
  return [
    { value: undefined, label: emptyLabel },
    ...records.map(({ id, name }) => ({ value: id, label: name })),
  ];
}
