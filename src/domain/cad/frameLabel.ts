import { PLANE_ZONES } from '../geodesy/planeZones';
import type { ReadResult, WriteOptions } from './drawing';

export type DeclaredFrame = Pick<ReadResult, 'declaredZone' | 'declaredDatum'>;

/** As Japanese titles, EPSG and Esri, and Civil 3D name a zone. */
const ZONE_PATTERNS = [
  /(?:平面直角|座標|測地系|(?:JGD|測地系|成果) ?20\d\d)系?[\s():・/]{0,8}第? ?(\d{1,2}|[IVX]{1,5}) ?系/,
  /Japan[ _](?:Plane Rectangular CS|Zone)[ _](\d{1,2}|[IVX]{1,5})\b/,
  /\bJGD(?:20\d\d|2K)-(\d\d)\b/,
];
/** 日本測地系 alone is the Tokyo Datum; followed by a year it is JGD. */
const TOKYO_DATUM = /日本測地系(?!\s*20\d\d)|旧測地系|tokyo\s*datum|tokyo \/ japan plane/i;
const JGD = /JGD|世界測地系|測地(?:系|成果)\s*20\d\d/i;

/** Whether a datum identifier, with or without a namespace prefix, is that of the Tokyo Datum. */
export function isTokyoDatumIdentifier(identifier: string): boolean {
  return /(?:^\s*|:)(?:TD|Tokyo)\b/i.test(identifier);
}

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
  const zoneText = ZONE_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean) ?? '';
  const declaredZone = PLANE_ZONES.find(
    ({ zone, numeral }) => zone === Number(zoneText) || numeral === zoneText,
  )?.zone;
  if (TOKYO_DATUM.test(text)) return { declaredZone, declaredDatum: 'tokyo' };
  return { declaredZone, declaredDatum: JGD.test(text) ? 'jgd' : undefined };
}
