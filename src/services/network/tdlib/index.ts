import type { NetworkClient } from '../NetworkClient';
import { createAlertsClient } from './alerts';
import { createAuthClient } from './auth';
import { createChatActionsClient } from './chatActions';
import { createChatsClient } from './chats';
import { createContactsClient } from './contacts';
import { createDiscoveryClient } from './discovery';
import { createFilesClient } from './files';
import { createHistoryClient } from './history';
import { createInteractionsClient } from './interactions';
import { createMediaClient } from './media';
import { createMessagesClient } from './messages';
import { createPeersClient } from './peers';
import { createSecretChatsClient } from './secretChats';
import { createSession, type TdlibSettings } from './session';

export function createTdlibClient(settings: TdlibSettings): NetworkClient {
  const { session, request } = createSession(settings);
  return {
    ...session,
    ...createAuthClient(request),
    ...createChatsClient(request),
    ...createChatActionsClient(request),
    ...createSecretChatsClient(request),
    ...createAlertsClient(request),
    ...createPeersClient(request),
    ...createContactsClient(request),
    ...createDiscoveryClient(request),
    ...createHistoryClient(request),
    ...createMessagesClient(request),
    ...createMediaClient(request),
    ...createFilesClient(request),
    ...createInteractionsClient(request),
  };
}
