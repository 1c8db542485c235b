export type FailureReason =
  | 'invalidNumber'
  | 'bannedNumber'
  | 'tooManyAttempts'
  | 'wrongCode'
  | 'expiredCode'
  | 'wrongPassword'
  | 'invalidEmail'
  | 'invalidName'
  | 'invalidApiId'
  | 'keychainUnavailable'
  | 'databaseKeyLost'
  | 'databaseUnreadable'
  | 'diskFull'
  | 'notSaved'
  | 'libraryStopped'
  | 'floodWait'
  | 'noAnswer'
  | 'needsConnection'
  | 'blocked'
  | 'writeForbidden'
  | 'notEditable'
  | 'notForwardable'
  | 'messageGone'
  | 'reactionRefused'
  | 'tooManyPins'
  | 'noSuchUser'
  | 'noSuchNumber'
  | 'unsupportedLink'
  | 'inviteExpired'
  | 'chatClosed'
  | 'chatFull'
  | 'tooManyChats'
  | 'joinDeclined'
  | 'joinUnsupported'
  | 'untitledGroup'
  | 'membersHidden'
  | 'botSilent'
  | 'unsupportedButton'
  | 'pickFailed'
  | 'emptyFile'
  | 'unreadableFile'
  | 'fileTooBig'
  | 'tooManyFiles'
  | 'fileGone'
  | 'noHandler'
  | 'unplayable'
  | 'microphoneBusy'
  | 'noteTooShort'
  | 'unknown';

export interface Failure {
  reason: FailureReason;
  /** The network's own words, when we have none for this failure. */
  detail?: string;
  /** The name of the file that it is about. */
  subject?: string;
  /** When a flood wait ends, in epoch milliseconds. */
  retryAt?: number;
}
