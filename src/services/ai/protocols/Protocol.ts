export type Ending =
  'done' | 'cutShort' | 'refused' | 'notAllowed' | 'incomplete';

export interface Prompt {
  model: string;
  /** Other models may refuse the settings that make ours answer quickly. */
  isDefaultModel: boolean;
  system: string;
  text: string;
}

/** All that differs between providers. Paths follow the base address. */
export interface Protocol {
  headers(key: string): Record<string, string>;
  request(prompt: Prompt): { path: string; body: object };
  /** The answer's words in one event, without any reasoning. */
  readEvent(event: unknown): { text: string; ending?: Ending };
  mayThinkAloud?: boolean;
  /** The cursor is empty for the first page, and after the last. */
  modelsPath(cursor: string): string;
  readModels(page: unknown): { names: string[]; cursor: string };
}

/** Makes a reader of a provider's finish reasons. An unknown one is not trusted. */
export function endings(reasons: Record<string, Ending>) {
  const known = new Map(Object.entries(reasons));
  return (reason: string) =>
    reason ? (known.get(reason) ?? 'incomplete') : undefined;
}
