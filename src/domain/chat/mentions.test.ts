import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findMentionIds, listMentionCompletions, splitMentions } from './mentions';

const members = Object.entries({
  b: 'B',
  bob: 'Bob Lee',
  misaki: '佐藤 美咲',
  ken: '佐藤　健',
  taka: '高橋 健太',
}).map(([id, display_name]) => ({ id, display_name }));

it.each([
  ['@B check pole', ['b']],
  ['@bob lee, @B', ['bob', 'b']],
  ['@Bobby', []],
  ['mail@b.example', []],
  ['＠佐藤　美咲さん、＠佐藤健さん', ['misaki', 'ken']],
  ['確認は＠高橋さん', ['taka']],
  ['@佐藤さん', []],
  ['＠Ｂ @B', ['b']],
])('finds the mentions of %s', (body, expectedIds) => {
  expect(findMentionIds(body, members)).toEqual(expectedIds);
});

it('mentions both members who have the same name', () => {
  const sameNameMembers = ['first', 'second'].map((id) => ({ id, display_name: '鈴木 一郎' }));
  expect(findMentionIds('@鈴木 一郎 お願いします', sameNameMembers)).toEqual(['first', 'second']);
});

it('keeps the typed spelling of a highlighted mention', () => {
  expect(splitMentions('至急 ＠高橋健太 確認', members)).toEqual([
    { text: '至急 ' },
    { text: '＠高橋健太', memberId: 'taka' },
    { text: ' 確認' },
  ]);
});

it('splits any text without changing it', () => {
  const parts = fc.oneof(
    fc.constantFrom('@', '＠', 'B', '佐藤', ' 美咲', '㈱', 'İ', '𠮷', '\n'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(parts), (texts) => {
      const body = texts.join('');
      expect(
        splitMentions(body, members)
          .map(({ text }) => text)
          .join(''),
      ).toBe(body);
    }),
    { seed: 8 },
  );
});

it('completes a partial mention at the cursor, also after a full-width at sign', () => {
  expect(listMentionCompletions('至急＠健です', 4, members).map(({ text }) => text)).toEqual([
    '至急@佐藤　健 です',
    '至急@高橋 健太 です',
  ]);
  expect(listMentionCompletions('@', 1, members)).toHaveLength(5);
  expect(listMentionCompletions('@B ', 3, members)).toEqual([]);
  expect(listMentionCompletions('mail@', 5, members)).toEqual([]);
});
