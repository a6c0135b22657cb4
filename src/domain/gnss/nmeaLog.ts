import { createNmeaFramer } from './nmeaFramer';

export interface LoggedSentence {
  /** Such as `GGA`. Empty for a proprietary sentence. */
  type: string;
  text: string;
}

/** The sentences of a raw log that have a valid checksum, in the order of arrival. */
export function listSentences(bytes: Uint8Array): LoggedSentence[] {
  const sentences: LoggedSentence[] = [];
  createNmeaFramer(({ type, getText }) => sentences.push({ type, text: getText() }))(bytes);
  return sentences;
}
