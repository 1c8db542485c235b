import { nanoid } from '@reduxjs/toolkit';
import type { AiTask } from '../../../types/ai';
import type { MessageRef } from '../../../types/message';
import type { AppThunk } from '../../types';
import { selectWords } from '../history/historySelectors';
import { selectAiAccess, selectAnswer } from './aiSelectors';
import { answerProgressed, answerRequested } from './answersSlice';

/** The only way that a message reaches the provider. */
export const requestAnswer =
  (message: MessageRef, task: AiTask, hasConsent = false): AppThunk =>
  (dispatch, getState) => {
    const source = selectWords(getState(), message);
    const access = selectAiAccess(getState(), message);
    if (source && (access === 'open' || (access === 'onConsent' && hasConsent)))
      dispatch(answerRequested({ id: nanoid(), message, source, task }));
  };

/** Asks only if the answer is not already here. */
export const showAnswer =
  (message: MessageRef, task: AiTask): AppThunk =>
  (dispatch, getState) => {
    if (!selectAnswer(getState(), message, task))
      dispatch(requestAnswer(message, task));
  };

export const stopAnswer = (id: string) =>
  answerProgressed({ id, state: 'error', failure: { reason: 'stopped' } });

export const describeAiRequest =
  (
    task: AiTask,
    text: string,
  ): AppThunk<{ url: string; body: object } | undefined> =>
  (_, getState, { ai }) => {
    const account = getState().settings.aiAccount;
    return account && ai.describe(account, task, text);
  };
