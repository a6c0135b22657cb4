/** Returns a function that gives `prefix` followed by 1, 2, 3…, without the names for which `isUsed` holds. */
export function createSerialNamer(prefix: string, isUsed: (name: string) => boolean): () => string {
  let serialNumber = 0;
  return () => {
    do serialNumber += 1;
    while (isUsed(prefix + serialNumber));
    return prefix + serialNumber;
  };
}
