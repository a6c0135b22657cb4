import { AppError } from '../AppError';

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

/**
 * Proposes a lot number for each of `pieceCount` pieces of `lotNumber`: the next unused branches of its main number,
 * and for the last piece, the remainder, the number itself. The remainder of a lot without a branch gets a branch too.
 */
export function suggestPieceNumbers(
  lotNumber: string,
  existingNumbers: readonly string[],
  pieceCount: number,
): string[] {
  const { main, separator, branch } = parseLotNumber(lotNumber) ?? {
    main: lotNumber,
    separator: '-',
    branch: '',
  };
  let lastBranch = [lotNumber, ...existingNumbers]
    .map(parseLotNumber)
    .reduce((maximum, parts) => Math.max(maximum, parts?.main === main ? Number(parts.branch) : 0), 0);
  const takeNextNumber = (): string => `${main}${separator}${(lastBranch += 1)}`;
  const remainderNumber = branch === '' ? takeNextNumber() : lotNumber;
  return [...Array.from({ length: pieceCount - 1 }, takeNextNumber), remainderNumber];
}

/** Throws AppError unless each of `pieceNumbers` is new. One of them may repeat `parentNumber`. */
export function assertUnusedLotNumbers(
  pieceNumbers: readonly string[],
  parentNumber: string,
  existingNumbers: readonly string[],
): void {
  const usedNumbers = new Set(existingNumbers.map(formatLotNumber));
  usedNumbers.delete(formatLotNumber(parentNumber));
  for (const pieceNumber of pieceNumbers) {
    const normalizedNumber = formatLotNumber(pieceNumber.trim());
    if (normalizedNumber === '') throw new AppError('parcel:missingLotNumber');
    if (usedNumbers.has(normalizedNumber))
      throw new AppError('parcel:duplicateLotNumber', { name: pieceNumber });
    usedNumbers.add(normalizedNumber);
  }
}
