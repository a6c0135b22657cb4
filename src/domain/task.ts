/**
 * A long computation that yields its progress, from 0 to 1, every few milliseconds of work. Hermes has no
 * worker threads, so this is how the screen stays live during an import or export.
 */
export type Task<Result> = Generator<number, Result, void>;

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled through its AbortSignal');
    this.name = 'TaskCancelledError';
  }
}

const TIME_SLICE_MS = 40;

export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Returns to the event loop after each time slice. Rejects with TaskCancelledError once `signal` aborts. */
export async function runTask<Result>(
  task: Task<Result>,
  { signal, onProgress }: TaskOptions = {},
): Promise<Result> {
  let deadline = Date.now() + TIME_SLICE_MS;
  for (;;) {
    if (signal?.aborted) throw new TaskCancelledError();
    const step = task.next();
    if (step.done) return step.value;
    if (Date.now() < deadline) continue;
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    deadline = Date.now() + TIME_SLICE_MS;
  }
}

/** Runs `task` as the part of a larger task that spans the progress range from `start` to `end`. */
export function* scaleProgress<Result>(task: Task<Result>, start: number, end: number): Task<Result> {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    yield start + step.value * (end - start);
  }
}
