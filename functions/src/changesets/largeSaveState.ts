import type { ChangeResult, SequenceCounter } from '@/types/sync';
import type { DocumentTransaction } from './DocumentTransaction';
import type { ScopeState } from './loadScopeState';
import { getCounterPath } from './sequenceCounter';

/** `roles`, `site` and `editTime` are those of the validation, so that each step decides as the validation did. */
export interface Progress extends Pick<ScopeState, 'roles' | 'scope' | 'site'> {
  editTime: number;
  /** The head, which lists the parts, and then the parts. */
  changesetIds: string[];
  /** How many of `changesetIds` are written completely. */
  writtenCount: number;
  /** The counter to publish. */
  counter: SequenceCounter;
}

/** One document per key, because each list of results can fill one. No rule lets a client read them. */
interface LargeSaveState {
  progress?: Progress;
  /** Stored in the head last, because the device then expects the results of every part. */
  head_results?: ChangeResult[];
  /** Of the part that is being written. */
  part_results?: ChangeResult[];
}

const STATE_KEYS = ['progress', 'head_results', 'part_results'] satisfies (keyof LargeSaveState)[];

function getStatePath(scopePath: string, key: string): string {
  return `${scopePath}/large_saves/${key}`;
}

export async function readState(
  transaction: DocumentTransaction,
  scopePath: string,
): Promise<LargeSaveState> {
  const documents = await transaction.getDocuments(STATE_KEYS.map((key) => getStatePath(scopePath, key)));
  return Object.fromEntries(
    documents.map((document, index) => [STATE_KEYS[index], document && JSON.parse(document.json as string)]),
  );
}

/** Leaves the keys that `state` omits as they are. */
export function writeState(transaction: DocumentTransaction, scopePath: string, state: LargeSaveState): void {
  for (const [key, value] of Object.entries(state)) {
    transaction.setDocument(getStatePath(scopePath, key), { json: JSON.stringify(value) });
  }
}

export function unlockScope(
  transaction: DocumentTransaction,
  scopePath: string,
  counter: SequenceCounter,
): void {
  transaction.setDocument(getCounterPath(scopePath), counter);
  for (const key of STATE_KEYS) transaction.deleteDocument(getStatePath(scopePath, key));
}
