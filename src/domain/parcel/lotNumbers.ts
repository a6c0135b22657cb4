/** 本番 and optional 支号, as in 12-3 or 12番3. */
const LOT_NUMBER = /^(\d+)(?:(番|[-‐−ー])(\d*))?$/;

function parseLotNumber(lotNumber: string): { main: string; separator: string; branch: string } | undefined {
  const [, main, separator = '-', branch = ''] = LOT_NUMBER.exec(lotNumber.normalize('NFKC')) ?? [];
  return main === undefined ? undefined : { main, separator, branch };
}

/** As the register writes it: 12-3 becomes 12番3. Any other form is kept. */
export function formatLotNumber(lotNumber: string): string {
  const parts = parseLotNumber(lotNumber);
  return parts ? `${parts.main}番${parts.branch}` : lotNumber;
}

/** Proposes `count` lot numbers for land split from `lotNumber`: the next unused branches of its main number. */
export function suggestLotNumbers(
  lotNumber: string,
  existingNumbers: readonly string[],
  count: number,
): string[] {
  const { main, separator } = parseLotNumber(lotNumber) ?? { main: lotNumber, separator: '-' };
  const usedBranches = [lotNumber, ...existingNumbers]
    .map(parseLotNumber)
    .map((parts) => (parts?.main === main ? Number(parts.branch) : 0));
  // The remainder of a lot without a branch becomes branch 1.
  const lastBranch = Math.max(1, ...usedBranches);
  return Array.from({ length: count }, (_, index) => `${main}${separator}${lastBranch + 1 + index}`);
}
