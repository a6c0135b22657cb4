/** Interpolates at a fractional row and column. Returns undefined when one of the four nodes has no value. */
export function interpolateBilinear(
  row: number,
  column: number,
  getNodeValue: (row: number, column: number) => number | undefined,
): number | undefined {
  const firstRow = Math.floor(row);
  const firstColumn = Math.floor(column);
  let sum = 0;
  for (const nodeRow of [firstRow, firstRow + 1]) {
    for (const nodeColumn of [firstColumn, firstColumn + 1]) {
      const weight = (1 - Math.abs(row - nodeRow)) * (1 - Math.abs(column - nodeColumn));
      // A node of weight 0 can lie beyond the last row or column.
      if (weight === 0) continue;
      const value = getNodeValue(nodeRow, nodeColumn);
      if (value === undefined) return undefined;
      sum += weight * value;
    }
  }
  return sum;
}
