import { MAX_NAME_LENGTH } from '@/types/primitives';

const FIRST_POINT_NAME = 'P1';
const LAST_NUMBER = /^(.*?)([0-9０-９]{1,12})([^0-9０-９]*)$/s;

function incrementName(name: string): string {
  const [, prefix = name, digits = '0', suffix = ''] = LAST_NUMBER.exec(name) ?? [];
  const ending = String(Number(digits.normalize('NFKC')) + 1).padStart(digits.length, '0') + suffix;
  return (prefix.slice(0, Math.max(0, MAX_NAME_LENGTH - ending.length)) + ending).slice(0, MAX_NAME_LENGTH);
}

/** Returns `name`, or the first name after it that is not in `existingNames`. */
export function getUnusedPointName(name: string, existingNames: Iterable<string>): string {
  const usedNames = new Set(existingNames);
  let candidate = name;
  while (usedNames.has(candidate)) candidate = incrementName(candidate);
  return candidate;
}

/** Increments the last number of `lastName`, keeping its zero padding: K-09 gives K-10, and No.3R gives No.4R. */
export function getNextPointName(lastName: string | undefined, existingNames: Iterable<string>): string {
  return getUnusedPointName(lastName ? incrementName(lastName) : FIRST_POINT_NAME, existingNames);
}

/** An unused name for a copy or a check of the point `name`: K1 and "-copy" give K1-copy1, then K1-copy2. */
export function getDerivedPointName(
  name: string,
  suffix: string,
  existingPoints: readonly { name: string }[],
): string {
  return getNextPointName(
    `${name}${suffix}0`,
    existingPoints.map((point) => point.name),
  );
}

/** `name` followed by `suffix`, and by a number when that name is in use: K3S, then K3S2. */
export function deriveUnusedName(name: string, suffix: string, usedNames: ReadonlySet<string>): string {
  const candidate = name.slice(0, MAX_NAME_LENGTH - suffix.length - 1) + suffix;
  return usedNames.has(candidate) ? getUnusedPointName(`${candidate}2`, usedNames) : candidate;
}
