import type { AlertItem } from '../../types/alert';
import type { Country, SignInAnswer } from '../../types/auth';
import type { BotAnswer, BotCommand } from '../../types/bot';
import type {
  ChatListName,
  Draft,
  Member,
  MemberSearch,
  MuteScope,
  Report,
  ReportStep,
} from '../../types/chat';
import type { Connectivity } from '../../types/device';
import type {
  CreatedGroup,
  ImportRecord,
  LinkTarget,
  NumberedContact,
} from '../../types/discovery';
import type {
  Animation,
  Sticker,
  StickerSet,
  StorageUse,
  Upload,
} from '../../types/media';
import type {
  HistoryRequest,
  MessageAbilities,
  MessageRef,
  PinReach,
  SearchPage,
  SearchRequest,
} from '../../types/message';
import type { NetworkEvent } from '../../types/networkEvent';
import type { NewPoll } from '../../types/poll';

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
  loadChats(list: ChatListName, limit: number): Promise<{ hasMore: boolean }>;
  loadChat(chatId: number): Promise<void>;
  openChat(chatId: number): Promise<void>;
  closeChat(chatId: number): Promise<void>;
  setDraft(chatId: number, draft: Draft): Promise<void>;
  reportTyping(chatId: number): Promise<void>;
}

export interface ChatActionsClient {
  setChatPinned(
    chatId: number,
    list: ChatListName,
    isPinned: boolean,
  ): Promise<void>;
  moveChat(chatId: number, list: ChatListName): Promise<void>;
  setMarkedUnread(chatId: number, isUnread: boolean): Promise<void>;
  /** Reads a chat that is not open, up to and including this message. */
  readUpTo(message: MessageRef): Promise<void>;
  leaveChat(chatId: number): Promise<void>;
  deleteChat(chatId: number, forEveryone: boolean): Promise<void>;
  setBlocked(userId: number, isBlocked: boolean): Promise<void>;
  report(report: Report): Promise<ReportStep>;
}

export interface SecretChatsClient {
  /** Resolves with the chat's id. It is pending until the other person's device accepts. */
  startSecretChat(userId: number): Promise<number>;
  endSecretChat(chatId: number): Promise<void>;
  setTimer(chatId: number, seconds: number): Promise<void>;
  reportScreenshot(chatId: number, shownIds: number[]): Promise<void>;
}

export interface AlertsClient {
  setMuted(chatId: number, isMuted: boolean): Promise<void>;
  setMutedByDefault(scope: MuteScope, isMuted: boolean): Promise<void>;
  /** Takes them oldest first. They will not be announced again. */
  dismissAlerts(items: AlertItem[]): Promise<void>;
}

export interface DiscoveryClient {
  /** Ids of the user's own chats. The server also knows those not loaded yet. */
  searchChats(query: string, where: 'device' | 'server'): Promise<number[]>;
  /** Ids of public chats that are not the user's own. */
  searchPublic(query: string): Promise<number[]>;
  /** Nothing for a link that leads to neither a chat nor an invitation. */
  resolveLink(link: string): Promise<LinkTarget | undefined>;
  /** By id or invite link. Resolves with the chat's id, or nothing if admins must agree first. */
  joinChat(chat: number | string): Promise<number | undefined>;
  createGroup(title: string, userIds: number[]): Promise<CreatedGroup>;
  startBot(botId: number, parameter: string): Promise<void>;
}

export interface ContactsClient {
  /** User ids. An empty query finds them all. */
  searchContacts(query: string): Promise<number[]>;
  /** Uploads them. Resolves with a user id for each, or 0. */
  importContacts(contacts: NumberedContact[]): Promise<number[]>;
  /** Kept with the account on this device. Nothing until it is first set. */
  getImportRecord(): Promise<ImportRecord | undefined>;
  setImportRecord(record: ImportRecord): Promise<void>;
}

export interface PeersClient {
  /** The id of the chat with a user id or a username. `isLocal` does not wait for a new one's details. */
  findChatWith(
    peer: number | string,
    options?: { isLocal: boolean },
  ): Promise<number>;
  /** A person's bio, or the description of a bot, group or channel. */
  getAbout(chatId: number): Promise<string>;
  getCommands(chatId: number): Promise<BotCommand[]>;
  searchMembers(search: MemberSearch): Promise<Member[]>;
}

/** Messages arrive as events, so they keep their place among edits and deletions. */
export interface HistoryClient {
  getHistory(request: HistoryRequest, limit: number): Promise<void>;
  getMessages(chatId: number, ids: number[]): Promise<void>;
  findPins(chatId: number): Promise<void>;
  searchMessages(request: SearchRequest): Promise<SearchPage>;
  markViewed(chatId: number, ids: number[]): Promise<void>;
}

export interface MessagesClient {
  sendMessage(
    chatId: number,
    message: Draft,
    options?: { clearsDraft: boolean },
  ): Promise<void>;
  resendMessage(message: MessageRef): Promise<void>;
  /** Changes its text or caption. */
  editMessage(message: MessageRef, text: string): Promise<void>;
  deleteMessage(message: MessageRef, forEveryone: boolean): Promise<void>;
  /** Its progress arrives as events, starting with 'forwardQueued'. */
  forwardMessage(message: MessageRef, toChatId: number): Promise<void>;
  getAbilities(message: MessageRef): Promise<MessageAbilities>;
}

export interface InteractionsClient {
  pinMessage(message: MessageRef, reach: PinReach): Promise<void>;
  unpinMessage(message: MessageRef): Promise<void>;
  getAllowedReactions(message: MessageRef): Promise<string[]>;
  setReaction(
    message: MessageRef,
    emoji: string,
    isChosen: boolean,
  ): Promise<void>;
  askBot(message: MessageRef, data: string): Promise<BotAnswer>;
  dismissKeyboard(message: MessageRef): Promise<void>;
}

export interface MediaClient {
  /** Several go as one album, with the caption on the first. */
  sendUploads(chatId: number, uploads: Upload[], caption: Draft): Promise<void>;
  openContent(message: MessageRef): Promise<void>;
  sendSticker(
    chatId: number,
    sticker: Sticker,
    replyToId?: number,
  ): Promise<void>;
  getStickerSets(): Promise<StickerSet[]>;
  /** Without a set, the recently used ones. */
  getStickers(setId?: string): Promise<Sticker[]>;
  /** Of a downloaded sticker. */
  getAnimation(file: { id: number; path: string }): Promise<Animation>;
  sendPoll(chatId: number, poll: NewPoll): Promise<void>;
  vote(message: MessageRef, indexes: number[]): Promise<void>;
  closePoll(message: MessageRef): Promise<void>;
}

export interface FilesClient {
  /** Resolves with its path once it is whole. Progress arrives as events. */
  downloadFile(id: number, urgency: 'automatic' | 'wanted'): Promise<string>;
  cancelDownload(id: number): Promise<void>;
  finishHandOver(id: string, hasWorked: boolean): Promise<void>;
  getStorageUse(): Promise<StorageUse>;
  /** It also spares each chat where a send has failed. */
  clearCache(sparedChatIds: number[]): Promise<void>;
}

/** Telegram, in the app's own types. Calls reject with a `FailureError`. */
export type NetworkClient = SessionClient &
  AuthClient &
  ChatsClient &
  ChatActionsClient &
  SecretChatsClient &
  AlertsClient &
  DiscoveryClient &
  ContactsClient &
  PeersClient &
  HistoryClient &
  MessagesClient &
  MediaClient &
  FilesClient &
  InteractionsClient;
