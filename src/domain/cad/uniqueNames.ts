/**
 * Returns a function that makes each name unique among those that it has returned, by a suffix `_2`, `_3`….
 * `joinSuffix` can shorten the name to make room; names with an equal `getKey` collide.
 */
export function createNameAllocator(
  joinSuffix = (name: string, suffix: string): string => name + suffix,
  getKey = (name: string): string => name,
): (name: string) => string {
  const usedKeys = new Set<string>();
  const lastSuffixes = new Map<string, number>();
  return (name) => {
    let candidate = joinSuffix(name, '');
    const baseKey = getKey(candidate);
    while (usedKeys.has(getKey(candidate))) {
      const suffix = (lastSuffixes.get(baseKey) ?? 1) + 1;
      lastSuffixes.set(baseKey, suffix);
      candidate = joinSuffix(name, `_${suffix}`);
    }
    usedKeys.add(getKey(candidate));
    return candidate;
  };
}
