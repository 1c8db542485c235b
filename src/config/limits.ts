export const CHAT_PAGE_SIZE = 30;
export const UNREAD_BADGE_MAX = 999;

export const HISTORY_PAGE_SIZE = 40;
/** The most messages of one chat that are held in memory. */
export const HISTORY_WINDOW_SIZE = 200;
/** How many messages are kept loaded beyond each edge of the screen. */
export const HISTORY_MARGIN = 30;
/** More one-line messages than this do not fit on a phone. */
export const SCREENFUL_OF_ROWS = 14;
/** Loaded for a jump: half before its message, and half from it on. */
export const JUMP_PAGE_SIZE = 50;
export const FLASH_MS = 1200;
export const SEARCH_PAGE_SIZE = 50;
export const SEARCH_DELAY_MS = 300;
export const GLOBAL_SEARCH_DELAY_MS = 400;
export const GLOBAL_SEARCH_MIN_LENGTH = 2;
/** TDLib looks for no public chats under this. */
export const PUBLIC_SEARCH_MIN_LENGTH = 4;
/** The pinned bar steps through this many, the newest. */
export const PINS_MAX = 100;
/** A group's info lists this many; the rest are found by name. */
export const MEMBERS_SHOWN = 50;
export const SUGGESTIONS_MAX = 20;
/** A list of people or chats to choose from keeps this many screens of rows drawn. */
export const PICKER_SCREENS = 5;

/** In characters. Telegram's limit for one text message. */
export const MESSAGE_MAX_LENGTH = 4096;
export const CAPTION_MAX_LENGTH = 1024;
/** In characters. Up to this, a long text goes as several messages. */
export const SEND_MAX_LENGTH = 100_000;
export const NAME_MAX_LENGTH = 64;

export const DRAFT_SAVE_DELAY_MS = 1000;
/** Others see "typing" for a little longer than this after each report. */
export const TYPING_REPEAT_MS = 4000;
/** Offline, a request waits rather than fails; after this long the user is told. */
export const ANSWER_PATIENCE_MS = 12_000;
/** A load or reconnection quicker than this shows no spinner or banner. */
export const SPINNER_DELAY_MS = 600;
/** Two taps closer together than this are one gesture. */
export const DOUBLE_TAP_MS = 400;
export const SIGN_OUT_PATIENCE_MS = 3000;

export const TOAST_LIFE_MS = 2800;
export const TOASTS_MAX = 3;

/** In characters, markers included. The rest of a message is not sent. */
export const AI_INPUT_MAX_LENGTH = 8000;
/** In characters. An answer is stopped here. */
export const AI_ANSWER_MAX_LENGTH = 24_000;
/** A whole response, which wraps every few letters in an event of its own. */
export const AI_RESPONSE_MAX_LENGTH = 8_000_000;
/** A model's thinking counts against this too. */
export const AI_OUTPUT_TOKENS = 16_000;
/** The longest wait for an answer's first words, or its next ones. */
export const AI_PATIENCE_MS = 30_000;
export const AI_MODEL_PAGES_MAX = 10;
export const AI_ANSWERS_KEPT = 100;

const HOUR = 3600;
/** In seconds. 0 turns the self-destruct timer off. */
export const TIMER_CHOICES = [0, 5, 30, 60, HOUR, 24 * HOUR, 168 * HOUR];
/** The pause after each time that TDLib is asked whether a timer has started. */
export const TIMER_RECHECKS_MS = [50, 250, 1000, 0];

/** Android drops an app's alerts beyond about 25. */
export const ALERTED_CHATS_MAX = 20;

const MEGABYTE = 1024 * 1024;
/** TDLib is not started with less than this free. */
export const DISK_MIN_BYTES = 8 * MEGABYTE;
/** Files leave this much free, so that messages go on working. */
export const DISK_RESERVE_BYTES = 50 * MEGABYTE;
/** On screen, media up to this size downloads by itself. */
export const AUTO_DOWNLOAD_MAX_BYTES = 2 * MEGABYTE;
/** TDLib's limit. Below it, the server decides. */
export const FILE_MAX_BYTES = 4000 * MEGABYTE;
export const FILE_NAME_MAX_LENGTH = 255;
/** In one send. */
export const ATTACHMENTS_MAX = 50;
export const ALBUM_MAX_SIZE = 10;
export const PHOTO_MAX_EDGE = 2560;
/** Of a JPEG, out of 100. */
export const PHOTO_QUALITY = 85;
/** A bubble shows the smallest version of a photo that is at least this long. */
export const STILL_MIN_EDGE = 640;
export const SECRET_THUMBNAIL_EDGE = 90;

export const VOICE_MIN_MS = 1000;
export const VOICE_MAX_MS = 15 * 60_000;
/** Of the screen's width. A longer slide to the left cancels a recording. */
export const VOICE_CANCEL_SHARE = 0.4;
/** How often the recorder and the player report. */
export const SOUND_TICK_MS = 100;

/** Telegram's own limits. A larger sticker is shown as its emoji. */
export const STICKER_MAX_BYTES = 512 * 1024;
export const ANIMATION_MAX_BYTES = 64 * 1024;
/** In characters, once unpacked. */
export const ANIMATION_MAX_LENGTH = 2_000_000;
export const ANIMATIONS_KEPT = 16;
/** What scrolls past in less than this is never unpacked or played. */
export const ANIMATION_DELAY_MS = 200;

export const POLL_QUESTION_MAX_LENGTH = 255;
export const POLL_OPTION_MAX_LENGTH = 100;
export const POLL_OPTIONS_MAX = 12;

export const GROUP_TITLE_MAX_LENGTH = 128;
/** A new group holds 200, its maker included. */
export const GROUP_INVITEES_MAX = 199;

export const CONTACTS_PER_IMPORT = 500;
/** The screen gets a turn after this many contacts have been read. */
export const CONTACTS_PER_TURN = 250;

/** In characters as a reader counts them, so a letter with its marks is one. */
export const THEME_NAME_MAX_LENGTH = 30;
/** Marks can pile up on a letter without end. Within this, every name fits a link. */
export const THEME_NAME_MAX_UNITS = 450;
export const THEME_PAYLOAD_MAX_LENGTH = 2048;
