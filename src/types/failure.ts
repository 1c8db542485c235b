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
  | 'membersHidden'
  | 'botSilent'
  | 'unsupportedButton'
  | 'unknown';

export interface Failure {
  reason: FailureReason;
  /** The network's own words, when we have none for this failure. */
  detail?: string;
  /** When a flood wait ends, in epoch milliseconds. */
  retryAt?: number;
}
