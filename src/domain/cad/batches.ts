import { scaleProgress, type Task } from '../task';

/** Items that a task processes between two progress reports. */
export const BATCH_SIZE = 512;

/** Calls `visit` for each item, and reports progress from 0 to 1. */
export function* visitInBatches<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Task<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const end = Math.min(start + BATCH_SIZE, items.length);
    for (let index = start; index < end; index += 1) visit(items[index], index);
    yield end / items.length;
  }
}

/** Concatenates `format(index)` for each index below `itemCount`, and reports progress from 0 to 1. */
export function* formatInBatches(itemCount: number, format: (index: number) => string): Task<string> {
  let text = '';
  for (let start = 0; start < itemCount; start += BATCH_SIZE) {
    const end = Math.min(start + BATCH_SIZE, itemCount);
    const parts: string[] = [];
    for (let index = start; index < end; index += 1) parts.push(format(index));
    text += parts.join('');
    yield end / itemCount;
  }
  return text;
}

/** Runs `tasks` in order, each as an equal share of the progress, and concatenates their texts. */
export function* concatenateTasks(tasks: readonly Task<string>[]): Task<string> {
  let text = '';
  for (const [index, task] of tasks.entries()) {
    text += yield* scaleProgress(task, index / tasks.length, (index + 1) / tasks.length);
  }
  return text;
}
