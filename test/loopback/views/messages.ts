// Messages as one user sees them.
import { crc32 } from 'node:zlib';
import type { tl } from '@mtcute/core';
import {
  idOf,
  isSavedMessages,
  type Message,
  type Poll,
  type User,
} from '../model';
import type { Out } from '../mtproto/tl';
import { entitiesView } from './entities';
import { markupView } from './markup';
import { peerUser, peerView } from './peers';

export function reactionsView(
  { reactions }: Message,
  me: User,
): Out<tl.RawMessageReactions> {
  const all = [...reactions.values()];
  return {
    _: 'messageReactions',
    results: [...new Set(all)].map(emoticon => ({
      _: 'reactionCount',
      reaction: { _: 'reactionEmoji', emoticon },
      count: all.filter(each => each === emoticon).length,
      chosenOrder: reactions.get(me) === emoticon ? 0 : undefined,
    })),
  };
}

export function pollView(
  { definition, options, votes, correctAnswers, solution }: Poll,
  me: User,
) {
  const isRevealed = votes.has(me) || definition.closed;
  const includes = (vote: Buffer[] = [], option: Buffer) =>
    vote.some(each => each.equals(option));
  const results: Out<tl.RawPollResults> = {
    _: 'pollResults',
    totalVoters: votes.size,
    ...(isRevealed && solution && { solution, solutionEntities: [] }),
    results: isRevealed
      ? options.map((option, index) => ({
          _: 'pollAnswerVoters',
          option,
          chosen: includes(votes.get(me), option),
          correct: correctAnswers?.includes(index),
          recentVoters: [],
          voters: [...votes.values()].filter(vote => includes(vote, option))
            .length,
        }))
      : undefined,
  };
  return { poll: definition, results };
}

function mediaView(
  { poll, page, media }: Message,
  me: User,
): Out<tl.TypeMessageMedia> | undefined {
  if (poll) return { _: 'messageMediaPoll', ...pollView(poll, me) };
  if (!page) return media;
  const id = BigInt(crc32(page.url));
  return {
    _: 'messageMediaWebPage',
    manual: page.isManual,
    webpage: {
      _: 'webPage',
      id,
      type: 'article',
      displayUrl: page.url,
      ...page,
    },
  };
}

const isNote = ({ media }: Message) =>
  media?._ === 'messageMediaDocument' &&
  media.document?._ === 'document' &&
  media.document.attributes?.some(each => 'voice' in each && each.voice);

export function messageView(message: Message, me: User): Out<tl.TypeMessage> {
  const { chat, from, replyTo, original, action } = message;
  const post = chat.kind === 'channel';
  const isSaved = isSavedMessages(chat);
  const common = {
    id: idOf(message, me),
    peerId: peerView(chat, me),
    fromId: post ? undefined : peerUser(from),
    out: from === me && !isSaved,
    savedPeerId: isSaved ? peerView((original ?? message).chat, me) : undefined,
    post,
    date: message.date,
    replyTo:
      replyTo &&
      ({ _: 'messageReplyHeader', replyToMsgId: idOf(replyTo, me) } as const),
  };
  if (action) return { _: 'messageService', ...common, action };
  return {
    _: 'message',
    ...common,
    message: message.text,
    entities: entitiesView(message),
    editDate: message.editDate,
    pinned: message.isPinned,
    media: mediaView(message, me),
    mediaUnread: isNote(message) && !message.isOpened,
    groupedId: message.albumId ? BigInt(message.albumId) : undefined,
    replyMarkup: markupView(message),
    reactions: message.reactions.size ? reactionsView(message, me) : undefined,
    fwdFrom: original && {
      _: 'messageFwdHeader',
      ...(original.chat.kind === 'channel'
        ? {
            fromId: peerView(original.chat, me),
            channelPost: idOf(original, me),
          }
        : { fromId: peerUser(original.from) }),
      date: original.date,
      ...(isSaved && {
        savedFromPeer: common.savedPeerId,
        savedFromMsgId: idOf(original, me),
      }),
    },
  };
}
