import { shallowEqual } from 'react-redux';
import { ignore } from '../../../utils/ignore';
import { lookUp } from '../../../utils/table';
import type { Listen, RootState } from '../../types';
import { selectChat } from '../chats/chatsSelectors';
import { selectMessageIds } from '../history/historySelectors';
import { selectReferences } from './referencesSelectors';
import { referencesWanted } from './referencesSlice';

function sourcesOf(state: RootState, chatId: number) {
  const chat = selectChat(state, chatId);
  return {
    ids: selectMessageIds(state, chatId),
    references: selectReferences(state, chatId),
    draftReplyId: chat?.draft?.replyToId,
    keyboardId: chat?.keyboardMessageId,
  };
}

const changedWindows = (now: RootState, before: RootState) =>
  Object.values(now.history).filter(
    ({ chatId }) =>
      !shallowEqual(sourcesOf(now, chatId), sourcesOf(before, chatId)),
  );

export const keepReferencesLoaded = (listen: Listen) =>
  listen({
    predicate: (_, now, before) => changedWindows(now, before).length > 0,
    effect(_, { dispatch, getState, getOriginalState, extra: { network } }) {
      for (const { chatId, byId } of changedWindows(
        getState(),
        getOriginalState(),
      )) {
        const { ids, references, draftReplyId, keyboardId } = sourcesOf(
          getState(),
          chatId,
        );
        if (!references) continue;
        const mentioned = new Set([
          ...ids.map(id => lookUp(byId, id)?.replyToId),
          ...references.pinIds,
          draftReplyId,
          keyboardId,
        ]);
        const wanted = [...mentioned].flatMap(id =>
          id && !lookUp(byId, id) ? id : [],
        );
        const missing = wanted.filter(id => !references.byId[id]);
        if (
          missing.length > 0 ||
          Object.keys(references.byId).length > wanted.length
        )
          dispatch(referencesWanted({ chatId, ids: wanted }));
        // A quote that could not be loaded says only that it is one.
        if (missing.length > 0)
          network.getMessages(chatId, missing).catch(ignore);
      }
    },
  });
