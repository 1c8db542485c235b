import type { Message } from './message';

/** One thing that TDLib wants the user told of. */
export interface AlertItem {
  id: number;
  /** TDLib keeps a chat's messages and its mentions in separate groups. */
  groupId: number;
  /** Epoch milliseconds. */
  date: number;
  hasSound: boolean;
  messageId?: number;
  /** Absent when it may not be shown. */
  message?: Message;
}

export interface AlertLine {
  sender: string;
  text: string;
  date: number;
}

/** All that the system is told about one chat's news. */
export interface Alert {
  chatId: number;
  title?: string;
  body: string;
  /** Oldest first. Empty when the messages are not shown. */
  lines: AlertLine[];
  isGroup: boolean;
  /** A 'repeat' corrects an alert that has already sounded. */
  tone: 'sound' | 'repeat' | 'silent';
}

export interface AlertSettings {
  isOn: boolean;
  showsText: boolean;
  staysConnected: boolean;
}
