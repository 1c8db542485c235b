import type { NetworkClient } from '../NetworkClient';
import { createAuthClient } from './auth';
import { createChatsClient } from './chats';
import { createMessagesClient } from './messages';
import { createSession, type TdlibSettings } from './session';

export function createTdlibClient(settings: TdlibSettings): NetworkClient {
  const { session, request } = createSession(settings);
  return {
    ...session,
    ...createAuthClient(request),
    ...createChatsClient(request),
    ...createMessagesClient(request),
  };
}
