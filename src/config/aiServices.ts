import type { AiDestination, AiProvider } from '../types/ai';

export interface AiService extends AiDestination {
  name: string;
  /** How its keys usually start. Only ever a suggestion. */
  keyPattern: RegExp;
  defaultModel?: string;
}

/** The providers whose address is fixed. */
export const MAKERS: Partial<Record<AiProvider, AiService>> = {
  openai: {
    provider: 'openai',
    name: 'OpenAI',
    baseUrl: 'https://api.openai.com/v1',
    keyPattern: /^sk-(proj|svcacct)-/,
    defaultModel: 'gpt-6-luna',
  },
  anthropic: {
    provider: 'anthropic',
    name: 'Anthropic',
    baseUrl: 'https://api.anthropic.com/v1',
    keyPattern: /^sk-ant-/,
    defaultModel: 'claude-haiku-5-5',
  },
  gemini: {
    provider: 'gemini',
    name: 'Gemini',
    baseUrl: 'https://generativelanguage.googleapis.com/v1beta',
    keyPattern: /^(AIza|AQ\.)/,
    defaultModel: 'gemini-3.5-flash-lite',
  },
};

const compatible = (
  name: string,
  baseUrl: string,
  keyPattern: RegExp,
): AiService => ({ provider: 'compatible', name, baseUrl, keyPattern });

export const KNOWN_SERVICES = [
  ...Object.values(MAKERS),
  compatible('OpenRouter', 'https://openrouter.ai/api/v1', /^sk-or-/),
  compatible('Groq', 'https://api.groq.com/openai/v1', /^gsk_/),
  compatible('xAI', 'https://api.x.ai/v1', /^xai-/),
];
