import type { AiProvider } from '../../../types/ai';
import { anthropic } from './anthropic';
import { gemini } from './gemini';
import { compatible, openai } from './openai';
import type { Protocol } from './Protocol';

export const PROTOCOLS: Record<AiProvider, Protocol> = {
  openai,
  anthropic,
  gemini,
  compatible,
};
