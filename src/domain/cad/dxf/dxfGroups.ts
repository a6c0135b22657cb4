/** Codes are right-aligned in three columns, as AutoCAD writes them and as some older readers require. */
export function formatGroup(code: number, value: string | number): string {
  return `${code < 10 ? '  ' : code < 100 ? ' ' : ''}${code}\r\n${value}\r\n`;
}

type Group = [code: number, value: string | number];

export function formatGroups(...groups: Group[]): string {
  return groups.map(([code, value]) => formatGroup(code, value)).join('');
}

export function formatSection(name: string, content: string): string {
  return formatGroups([0, 'SECTION'], [2, name]) + content + formatGroup(0, 'ENDSEC');
}
