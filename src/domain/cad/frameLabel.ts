import type { ReadResult, WriteOptions } from './drawing';

export type DeclaredFrame = Pick<ReadResult, 'declaredZone' | 'declaredDatum'>;

const ROMAN_ZONES = 'I II III IV V VI VII VIII IX X XI XII XIII XIV XV XVI XVII XVIII XIX'.split(' ');
const ZONE = /(?:平面直角|公共座標)(?:座標)?系?[\s(]*第?\s*(\d{1,2}|[IVX]{1,5})\s*系/;
/** 日本測地系 alone is the Tokyo Datum; followed by a year it is JGD. */
const TOKYO_DATUM = /日本測地系(?!\s*20\d\d)|旧測地系|tokyo\s*datum/i;
const JGD = /JGD|世界測地系|測地(?:系|成果)\s*20\d\d/i;

/** The comment by which a format without a coordinate system field states its frame; empty when that is unknown. */
export function formatFrameLabel({
  zone,
  isLocalFrame,
}: Pick<WriteOptions, 'zone' | 'isLocalFrame'>): string {
  if (isLocalFrame) return '任意座標系';
  return zone === undefined ? '' : `JGD2011 平面直角${zone}系`;
}

/** Reads the frame that a title or comment states, if any. */
export function parseFrameLabel(label: string): DeclaredFrame {
  const text = label.normalize('NFKC');
  if (text.includes('任意座標')) return { declaredDatum: 'arbitrary' };
  const zoneText = ZONE.exec(text)?.[1] ?? '';
  const zone = Number(zoneText) || ROMAN_ZONES.indexOf(zoneText) + 1;
  const declaredZone = zone >= 1 && zone <= ROMAN_ZONES.length ? zone : undefined;
  if (TOKYO_DATUM.test(text)) return { declaredZone, declaredDatum: 'tokyo' };
  return { declaredZone, declaredDatum: JGD.test(text) ? 'jgd' : undefined };
}
