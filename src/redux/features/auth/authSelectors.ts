import type { SignInAnswer } from '../../../types/auth';
import type { RootState } from '../../types';

/** Telegram limits each request for each number, so a wait blocks only that pair. */
export const waitKey = (state: RootState, answer: SignInAnswer) =>
  `${answer.to} ${answer.to === 'phone' ? answer.phone : state.auth.phone}`;

export const selectWaitEnd = (state: RootState, answer: SignInAnswer) =>
  state.auth.waits[waitKey(state, answer)] ?? 0;

/** Out of Telegram's reach, whether or not the phone has a network. */
export const selectIsOffline = (state: RootState) =>
  state.auth.connection === 'connecting';
