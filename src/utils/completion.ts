// The @mention or /command that is being typed, and what replaces it.
import type { User } from '../types/chat';
import type { MarkedText } from '../types/text';
import { joined, sliceOf } from './markedText';

export interface Token {
  kind: 'mention' | 'command';
  query: string;
  from: number;
  to: number;
}

/** Longer than any username, command or first name. */
const REACH = 70;
const MENTION = /(?:^|[\s([{"'“‘])@([\p{L}\p{M}\p{N}_]{0,64})$/u;
const COMMAND = /^\/(\w{0,64})$/;

export function tokenAt(text: string, caret: number): Token | undefined {
  const before = text.slice(Math.max(caret - REACH, 0), caret);
  const command = caret === text.length ? COMMAND.exec(before) : null;
  const query = (command ?? MENTION.exec(before))?.[1];
  if (query === undefined) return undefined;
  return {
    kind: command ? 'command' : 'mention',
    query,
    from: caret - query.length - 1,
    to: caret + (text[caret] === ' ' ? 1 : 0),
  };
}

/** Someone without a username is named, and a mark says who is meant. */
export function withMention(
  before: MarkedText,
  { from, to }: Token,
  user: User,
) {
  const name = user.firstName;
  const mention: MarkedText = user.username
    ? { text: `@${user.username} ` }
    : {
        text: `${name} `,
        marks: [{ offset: 0, length: name.length, userId: user.id }],
      };
  return {
    written: joined([sliceOf(before, 0, from), mention, sliceOf(before, to)]),
    caret: from + mention.text.length,
  };
}
