import { aiFailureOf } from '../../../utils/ai/failure';
import { toAiInput } from '../../../utils/ai/input';
import { ignore } from '../../../utils/ignore';
import type { Listen } from '../../types';
import { aiAccountSet, damageFound } from '../settings/settingsSlice';
import { toastOnFailure } from '../toasts/toastsThunks';
import { answerProgressed, answerRequested, isAwaited } from './answersSlice';

/** Once the chats are open, the keychain is known to be readable. */
export const loadAiAccount = (listen: Listen) =>
  listen({
    predicate: (_, now, before) =>
      now.auth.step.name === 'ready' && before.auth.step.name !== 'ready',
    effect(_, { dispatch }) {
      dispatch(
        toastOnFailure(async ({ ai }) => {
          const account = await ai.loadAccount();
          dispatch(
            account === 'damaged'
              ? damageFound({ area: 'aiKey' })
              : aiAccountSet(account),
          );
        }),
      );
    },
  });

/** A request lives only while the store awaits it, so whatever drops an answer cancels it. */
export const fetchAnswers = (listen: Listen) =>
  listen({
    actionCreator: answerRequested,
    async effect(
      { payload: { id, source, task } },
      { condition, dispatch, extra: { ai } },
    ) {
      const { action, lang, ...style } = task;
      const request = new AbortController();
      condition((_, state) => !isAwaited(state.answers, id)).then(
        () => request.abort(),
        ignore,
      );
      try {
        const text = await ai.run(
          action,
          toAiInput(source, action).text,
          lang,
          {
            ...style,
            signal: request.signal,
            onText: soFar => dispatch(answerProgressed({ id, text: soFar })),
          },
        );
        dispatch(answerProgressed({ id, state: 'done', text }));
      } catch (error) {
        const failure = aiFailureOf(error);
        dispatch(
          answerProgressed({
            id,
            state: 'error',
            failure,
            ...(failure.reason === 'refused' && { text: '' }),
          }),
        );
      }
    },
  });
