/**
 * Returns a memoized `convert` for the few names that a large file repeats, such as record types. Each result has
 * been a property key, so the engine compares it with a literal by address instead of by its characters.
 */
export function createNameTable(convert: (text: string) => string): (text: string) => string {
  const namesByText = new Map<string, string>();
  return (text) => {
    let name = namesByText.get(text);
    if (name === undefined) {
      [name] = Object.keys({ [convert(text)]: true });
      namesByText.set(text, name);
    }
    return name;
  };
}
