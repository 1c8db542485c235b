import type { Request } from 'express';

export const REFUSALS = [
  'keyRejected',
  'noCredit',
  'region',
  'retiredModel',
  'busy',
] as const;
export type Refusal = (typeof REFUSALS)[number];
export type Finish = 'done' | 'cutShort' | 'refused';

/** One provider's side of its protocol. Streams are lists of events. */
export interface Dialect {
  keyOf(request: Request): string | undefined;
  /** Throws on any field that the provider does not take. */
  readPrompt(request: Request): { model: string; system: string; text: string };
  models: string[];
  modelPage(query: Request['query']): object;
  refusals: Record<Refusal, [status: number, body: object]>;
  opening(reasoning: string): object[];
  words(text: string): object;
  closing(finish: Finish): (object | string)[];
}

/** Compiles only if each field of `Body` is one of an SDK's `Params`, with a type that fits. */
export type Checked<
  Body extends Params & Record<Exclude<keyof Body, keyof Params>, never>,
  Params,
> = Body;

export const bearerKey = (request: Request) =>
  /^Bearer (.+)/.exec(request.get('Authorization') ?? '')?.[1];
