import type * as Td from 'tdlib-types';
import type { Failure, FailureReason } from '../../../types/failure';
import { FailureError } from '../../../utils/failure';

const NOT_FOUND = 404;
const NEVER_SHOWN = 406;

const REASONS: [RegExp, FailureReason][] = [
  [/^PHONE_NUMBER_INVALID|^Phone number must be/, 'invalidNumber'],
  [/^PHONE_NUMBER_BANNED/, 'bannedNumber'],
  [/^PHONE_(NUMBER|PASSWORD)_FLOOD/, 'tooManyAttempts'],
  [/^(PHONE_)?CODE_(INVALID|EMPTY)/, 'wrongCode'],
  [/^(PHONE_CODE|EMAIL_VERIFY)_EXPIRED/, 'expiredCode'],
  [/^PASSWORD_HASH_INVALID/, 'wrongPassword'],
  [/^EMAIL_(INVALID|NOT_ALLOWED)/, 'invalidEmail'],
  [/^(FIRST|LAST)NAME_INVALID|^First name must be/, 'invalidName'],
  [/^API_ID_|^Valid api_(id|hash)/, 'invalidApiId'],
  [/^Wrong database encryption key/, 'databaseKeyLost'],
  [/No space left on device|disk is full/, 'diskFull'],
  [/^(YOU_BLOCKED_USER|USER_IS_BLOCKED)|was blocked/, 'blocked'],
  [
    /^CHAT_WRITE_FORBIDDEN|no write access|^Need administrator rights|^Not enough rights to send text/,
    'writeForbidden',
  ],
  [/^MESSAGE_EDIT_TIME_EXPIRED|^Message can't be edited/, 'notEditable'],
  [/^CHAT_FORWARDS_RESTRICTED|can't be forwarded/, 'notForwardable'],
  [/^MESSAGE_ID_INVALID|^Message not found/, 'messageGone'],
  [/^REACTION_INVALID|^The reaction isn't available/, 'reactionRefused'],
  [/^PINNED_DIALOGS_TOO_MUCH|number of pinned chats/, 'tooManyPins'],
  [/^USERNAME_(NOT_OCCUPIED|INVALID)|^Username is invalid/, 'noSuchUser'],
  [/^INVITE_HASH_|^Wrong invite link/, 'inviteExpired'],
  [/^CHANNEL_PRIVATE|^Can't return to kicked/, 'chatClosed'],
  [/^USERS_TOO_MUCH/, 'chatFull'],
  [/^CHANNELS_TOO_MUCH/, 'tooManyChats'],
  [/^STARS_PAYMENT_REQUIRED/, 'joinUnsupported'],
  [/^CHAT_TITLE_EMPTY|^Title must be non-empty/, 'untitledGroup'],
  [/STAGED_FILE_GONE/, 'fileGone'],
  [/^Member list is inaccessible/, 'membersHidden'],
  [/^BOT_RESPONSE_TIMEOUT|^The bot is not responding/, 'botSilent'],
];

export function toFailure({ code, message }: Td.error): Failure {
  const waitSeconds = /retry after (\d+)$/.exec(message)?.[1];
  if (waitSeconds)
    return {
      reason: 'floodWait',
      retryAt: Date.now() + Number(waitSeconds) * 1000,
    };
  const known = REASONS.find(([pattern]) => pattern.test(message));
  if (known) return { reason: known[1] };
  return {
    reason: 'unknown',
    detail: code === NEVER_SHOWN ? undefined : message,
  };
}

export class TdError extends FailureError {
  readonly code: number;

  constructor(error: Td.error) {
    super(toFailure(error));
    this.code = error.code;
  }
}

/** For a `catch`: "not found" becomes nothing, and any other error goes on. */
export function allowNotFound(error: unknown): undefined {
  if (!(error instanceof TdError && error.code === NOT_FOUND)) throw error;
}
