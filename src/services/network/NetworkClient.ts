import type { Country, SignInAnswer } from '../../types/auth';
import type { Draft } from '../../types/chat';
import type { Connectivity } from '../../types/device';
import type {
  HistoryRequest,
  MessageAbilities,
  MessageRef,
} from '../../types/message';
import type { NetworkEvent } from '../../types/networkEvent';

export interface SessionClient {
  /**
   * Opens the account, also after the 'stopped' step. Each batch of events is one call.
   * `isAfresh` first erases a database that cannot be opened.
   */
  start(
    onEvents: (events: NetworkEvent[]) => void,
    options?: { isAfresh?: boolean },
  ): void;
  setConnectivity(connectivity: Connectivity): void;
  setForeground(isForeground: boolean): void;
}

export interface AuthClient {
  signIn(answer: SignInAnswer): Promise<void>;
  /** Tells Telegram first, so it waits for a connection. */
  signOut(): Promise<void>;
  /** Erases the account or sign-in attempt from this device, online or not. */
  eraseLocally(): Promise<void>;
  getCountries(): Promise<Country[]>;
}

export interface ChatsClient {
  /** The chats arrive as events, possibly fewer than `limit`. */
  loadChats(limit: number): Promise<{ hasMore: boolean }>;
  openChat(chatId: number): Promise<void>;
  closeChat(chatId: number): Promise<void>;
  setDraft(chatId: number, draft: Draft): Promise<void>;
}

export interface MessagesClient {
  /** The page arrives as an event, so it keeps its place among edits and deletions. */
  getHistory(request: HistoryRequest, limit: number): Promise<void>;
  sendMessage(chatId: number, text: string, replyToId?: number): Promise<void>;
  resendMessage(message: MessageRef): Promise<void>;
  editMessage(message: MessageRef, text: string): Promise<void>;
  deleteMessage(message: MessageRef, forEveryone: boolean): Promise<void>;
  getAbilities(message: MessageRef): Promise<MessageAbilities>;
  markViewed(chatId: number, ids: number[]): Promise<void>;
}

/** Telegram, in the app's own types. Calls reject with a `FailureError`. */
export type NetworkClient = SessionClient &
  AuthClient &
  ChatsClient &
  MessagesClient;
