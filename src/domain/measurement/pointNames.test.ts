import { expect, it } from 'vitest';
import { getDerivedPointName, getNextPointName } from './pointNames';

it.each([
  [undefined, 'P1'],
  ['K-09', 'K-10'],
  ['T099', 'T100'],
  ['No.3R', 'No.4R'],
  ['12-3', '12-4'],
  ['境界９', '境界10'],
  ['角', '角1'],
  ['北\nK1', '北\nK2'],
])('follows %s with %s', (lastName, expectedName) => {
  expect(getNextPointName(lastName, [])).toBe(expectedName);
});

it('skips names in use', () => {
  expect(getNextPointName('K1', ['K2', 'K3'])).toBe('K4');
  expect(getDerivedPointName('K1', '-copy', [{ name: 'K1-copy1' }])).toBe('K1-copy2');
});

it('stays within the length of a name', () => {
  expect(getNextPointName(`${'A'.repeat(99)}9`, [])).toBe(`${'A'.repeat(98)}10`);
});
