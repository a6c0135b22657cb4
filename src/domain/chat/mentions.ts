import type { Member } from '@/types/directory';

type NamedMember = Pick<Member, 'id' | 'display_name'>;

/** `start` is the index of the @, and `end` is exclusive. */
interface TextRange {
  start: number;
  end: number;
}

export interface MessageSegment {
  text: string;
  /** Set when `text` mentions this member. */
  memberId?: string;
}

const MAX_QUERY_LENGTH = 30;

/** Folds width and case without changing any index, so ＠ is @ and an ideographic space is a space. */
function foldText(text: string): string {
  return text.replace(/[^]/g, (character) => {
    const folded = character.normalize('NFKC').toLowerCase();
    return folded.length === 1 ? folded : character;
  });
}

/** Each member's full name, with and without spaces, and the first word of it where no other member shares that. */
function listAliases(members: readonly NamedMember[]): { text: string; memberId: string }[] {
  const names = members.map(({ display_name }) => foldText(display_name).split(/ +/));
  return members
    .flatMap(({ id }, index) => {
      const words = names[index];
      const isFirstWordUnique = names.filter(([word]) => word === words[0]).length === 1;
      const texts = [words.join(' '), words.join(''), ...(isFirstWordUnique ? [words[0]] : [])];
      return texts.map((text) => ({ text, memberId: id }));
    })
    .sort((left, right) => right.text.length - left.text.length);
}

/** Members with the same name share one range. */
function findMentions(body: string, members: readonly NamedMember[]): (TextRange & { memberId: string })[] {
  const text = foldText(body);
  const aliases = listAliases(members);
  // \B skips the @ of an e-mail address.
  return [...text.matchAll(/\B@/g)].flatMap(({ index: start }) => {
    const matches = aliases
      .filter((alias) => text.startsWith(alias.text, start + 1))
      .map(({ memberId, text: { length } }) => ({ memberId, start, end: start + 1 + length }))
      .filter(({ end }) => !/\w\w/.test(text.slice(end - 1, end + 1)));
    return matches.filter(({ end }) => end === matches[0].end);
  });
}

export function findMentionIds(body: string, members: readonly NamedMember[]): string[] {
  return [...new Set(findMentions(body, members).map(({ memberId }) => memberId))];
}

/** The segments concatenate to `body`. */
export function splitMentions(body: string, members: readonly NamedMember[]): MessageSegment[] {
  const segments: MessageSegment[] = [];
  let offset = 0;
  for (const { start, end, memberId } of members.length > 0 ? findMentions(body, members) : []) {
    if (start < offset) continue;
    segments.push({ text: body.slice(offset, start) }, { text: body.slice(start, end), memberId });
    offset = end;
  }
  return [...segments, { text: body.slice(offset) }].filter(({ text }) => text !== '');
}

export interface MentionCompletion<Candidate> {
  member: Candidate;
  /** The whole draft, with the member's name completed. */
  text: string;
}

/** The completions of the partial mention that ends at `cursorIndex`. */
export function listMentionCompletions<Candidate extends NamedMember>(
  draft: string,
  cursorIndex: number,
  members: readonly Candidate[],
): MentionCompletion<Candidate>[] {
  const precedingText = draft.slice(0, cursorIndex);
  const query = /\B@([^@\s]*)$/.exec(foldText(precedingText.slice(-MAX_QUERY_LENGTH)))?.[1];
  if (query === undefined) return [];
  return members
    .filter(({ display_name }) => foldText(display_name).replaceAll(' ', '').includes(query))
    .map((member) => ({
      member,
      text: `${precedingText.slice(0, -query.length - 1)}@${member.display_name} ${draft.slice(cursorIndex)}`,
    }));
}
