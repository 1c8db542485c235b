// Streams one answer, or fails in the way that was asked for.
import { setTimeout as sleep } from 'node:timers/promises';
import type { Response } from 'express';
import { z } from 'zod';
import { REFUSALS, type Dialect } from './dialect';

export const script = z.strictObject({
  fault: z
    .enum([
      ...REFUSALS,
      'busyMidway',
      'refused',
      'empty',
      'cutShort',
      'dropped',
      'malformed',
      'silent',
      'stalled',
      'endless',
    ])
    .optional(),
  /** In place of the canned one. */
  answer: z.string().optional(),
});

export type Script = z.infer<typeof script>;

export interface Pace {
  thinkingMs: number;
  wordMs: number;
}

const REASONING = 'Private reasoning about the message.';

function toFrame(event: object | string) {
  if (typeof event === 'string') return `data: ${event}\n\n`;
  const name = 'type' in event ? `event: ${String(event.type)}\n` : '';
  return `${name}data: ${JSON.stringify(event)}\n\n`;
}

export const toFrames = (events: (object | string)[]) =>
  events.map(toFrame).join('');

export async function respond(
  response: Response,
  dialect: Dialect,
  { fault, answer = '' }: Script,
  { thinkingMs, wordMs }: Pace,
  onWords: () => void,
) {
  const refusal = REFUSALS.find(each => each === fault);
  if (refusal) {
    const [status, body] = dialect.refusals[refusal];
    response.status(status).json(body);
    return;
  }

  const write = (...events: (object | string)[]) =>
    response.write(toFrames(events));
  response.type('text/event-stream');
  write(...dialect.opening(REASONING));
  if (fault === 'silent') return;
  await sleep(thinkingMs);

  const words = fault === 'empty' ? [] : answer.split(/(?= )/);
  for (const word of fault ? words.slice(0, 4) : words) {
    if (response.closed) return;
    onWords();
    write(dialect.words(word));
    await sleep(wordMs);
  }
  while (fault === 'endless' && !response.closed) {
    write(dialect.words(' and on'.repeat(100)));
    await sleep(wordMs);
  }

  if (fault === 'dropped') response.destroy();
  if (fault === 'stalled' || response.destroyed) return;
  if (fault === 'malformed') write('{"half');
  else if (fault === 'busyMidway') write(dialect.refusals.busy[1]);
  else
    write(
      ...dialect.closing(
        fault === 'cutShort' || fault === 'refused' ? fault : 'done',
      ),
    );
  response.end();
}
