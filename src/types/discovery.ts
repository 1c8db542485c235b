export interface ChatTarget {
  chatId: number;
  messageId?: number;
  /** What a link wants a bot to be told. It is sent only if the user presses Start. */
  startParameter?: string;
}

export interface Invite {
  link: string;
  /** 0 unless the user may already see the chat. */
  chatId: number;
  title: string;
  about: string;
  isChannel: boolean;
  memberCount: number;
  needsApproval: boolean;
}

export type LinkTarget = ChatTarget | Invite;

export interface CreatedGroup {
  chatId: number;
  /** User ids of those whose privacy settings kept them out. */
  missingIds: number[];
}

export interface PersonName {
  firstName: string;
  lastName: string;
}

/** An entry in the phone's address book, with its numbers as they were saved. */
export interface DeviceContact extends PersonName {
  numbers: string[];
}

export interface NumberedContact extends PersonName {
  /** With the calling code and nothing else. */
  digits: string;
}

export interface ContactMatch {
  /** Empty for a number that was saved without a name. */
  deviceName: string;
  userId: number;
}

/** Each number that has been sent to Telegram, with its user's id or 0. */
export type ImportRecord = Record<string, number>;
