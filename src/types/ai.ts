export const AI_ACTIONS = ['translate', 'summarise', 'draft'] as const;
export const AI_LANGUAGES = ['en', 'it', 'es', 'fr', 'de'] as const;
export const DRAFT_INTENTS = ['agree', 'decline', 'ask', 'thank'] as const;
export const DRAFT_REGISTERS = ['informal', 'formal'] as const;
export const SUMMARY_SHAPES = ['short', 'bullets'] as const;
export const AI_PROVIDERS = [
  'openai',
  'anthropic',
  'gemini',
  'compatible',
] as const;

export type AiAction = (typeof AI_ACTIONS)[number];
export type AiLanguage = (typeof AI_LANGUAGES)[number];
export type AiProvider = (typeof AI_PROVIDERS)[number];

/** Each value selects one fixed phrase of the system prompt. */
export interface AiStyle {
  intent?: (typeof DRAFT_INTENTS)[number];
  register?: (typeof DRAFT_REGISTERS)[number];
  shape?: (typeof SUMMARY_SHAPES)[number];
}

export interface AiTask extends AiStyle {
  action: AiAction;
  lang: AiLanguage;
}

export interface AiDestination {
  provider: AiProvider;
  /** With no closing slash. */
  baseUrl: string;
}

export interface AiSetup extends AiDestination {
  model: string;
  /** Without one, the saved key is used, if it was saved for this destination. */
  key?: string;
}

/** What screens may know of the saved key. */
export interface AiAccount extends AiDestination {
  model: string;
  keyEnding: string;
}

export type AiFailureReason =
  | 'noKey'
  | 'keyRejected'
  | 'workspaceKey'
  | 'noCredit'
  | 'dailyLimit'
  | 'notAllowed'
  | 'modelUnavailable'
  | 'noModelList'
  | 'busy'
  | 'offline'
  | 'unreachable'
  | 'redirected'
  | 'timeout'
  | 'stalled'
  | 'refused'
  | 'empty'
  | 'cutShort'
  | 'incomplete'
  | 'malformed'
  | 'endless'
  | 'stopped'
  | 'failed';

/** Never the provider's own words, which can repeat the key. */
export interface AiFailure {
  reason: AiFailureReason;
  status?: number;
}
