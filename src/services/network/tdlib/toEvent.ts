import type * as Td from 'tdlib-types';
import type {
  ConnectionState,
  NetworkEvent,
} from '../../../types/networkEvent';
import { STAGED } from './asInputContent';
import { toAlertEvent } from './toAlertEvent';
import { toAuthStep } from './toAuthStep';
import { toChatEvent } from './toChatEvent';
import { toFile } from './toFile';
import { toMessageEvent } from './toMessageEvent';
import { toLastSeen, toMembership, toUser } from './toPeer';

const CONNECTION_STATES: Record<Td.ConnectionState['_'], ConnectionState> = {
  connectionStateWaitingForNetwork: 'connecting',
  connectionStateConnectingToProxy: 'connecting',
  connectionStateConnecting: 'connecting',
  connectionStateUpdating: 'updating',
  connectionStateReady: 'ready',
};

/** Returns nothing for an update that the app has no use for. */
export function toEvent(update: Td.Update): NetworkEvent | undefined {
  switch (update._) {
    case 'updateAuthorizationState': {
      if (update.authorization_state._ === 'authorizationStateClosed')
        return { type: 'accountClosed' };
      const step = toAuthStep(update.authorization_state);
      return step && { type: 'authStep', step };
    }
    case 'updateConnectionState':
      return { type: 'connection', state: CONNECTION_STATES[update.state._] };
    case 'updateOption':
      return update.name === 'my_id' && update.value._ === 'optionValueInteger'
        ? { type: 'ownId', userId: Number(update.value.value) }
        : undefined;

    case 'updateUser':
      return { type: 'user', user: toUser(update.user) };
    case 'updateUserStatus':
      return {
        type: 'lastSeen',
        userId: update.user_id,
        lastSeen: toLastSeen(update.status),
      };
    case 'updateBasicGroup':
      return {
        type: 'membership',
        membership: toMembership(update.basic_group),
      };
    case 'updateSupergroup':
      return {
        type: 'membership',
        membership: toMembership(update.supergroup),
      };
    case 'updateSecretChat':
      return {
        type: 'membership',
        membership: toMembership(update.secret_chat),
      };

    case 'updateFile':
      return { type: 'file', file: toFile(update.file) };
    case 'updateFileGenerationStart':
      // TDLib can also ask for a web address to be fetched, which Linnet never does.
      return update.conversion.startsWith(STAGED)
        ? {
            type: 'stagedFileWanted',
            id: update.generation_id,
            key: update.conversion.slice(STAGED.length),
            path: update.destination_path,
          }
        : undefined;

    default:
      return (
        toChatEvent(update) ?? toMessageEvent(update) ?? toAlertEvent(update)
      );
  }
}
