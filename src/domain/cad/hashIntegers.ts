/** The spatial hash of Teschner et al. (2003), cut to the 30 bits that engines store without an allocation. */
export function hashIntegers(first: number, second: number, third: number = 0): number {
  return (Math.imul(first, 73_856_093) ^ Math.imul(second, 19_349_663) ^ Math.imul(third, 83_492_791)) >> 2;
}
