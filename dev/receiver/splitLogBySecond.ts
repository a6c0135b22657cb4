import { createNmeaFramer } from '@/domain/gnss/nmeaFramer';

const DOLLAR = 0x24;

/** Cuts a raw log before the first GGA of each UTC second. The parts hold every byte, binary frames included. */
export function splitLogBySecond(bytes: Uint8Array): Uint8Array[] {
  const startOffsets = [0];
  let sentenceOffset = 0;
  let latestSecond: number | undefined;
  const pushBytes = createNmeaFramer((sentence) => {
    if (sentence.type !== 'GGA') return;
    const second = Math.floor(sentence.getNumber(1) ?? NaN);
    if (latestSecond !== undefined && second !== latestSecond) startOffsets.push(sentenceOffset);
    latestSecond = second;
  });
  while (sentenceOffset < bytes.length) {
    const nextOffset = bytes.indexOf(DOLLAR, sentenceOffset + 1);
    const endOffset = nextOffset < 0 ? bytes.length : nextOffset;
    pushBytes(bytes.subarray(sentenceOffset, endOffset));
    sentenceOffset = endOffset;
  }
  return startOffsets.map((offset, index) => bytes.subarray(offset, startOffsets[index + 1]));
}
