import { z } from 'zod';
import { readCredentials } from '../../scripts/credentials';
import { AI_MODES } from '../aiRouting';

const text = (fallback: string) =>
  z
    .string()
    .optional()
    .transform(value => value?.trim().toLowerCase() || fallback);

const settings = z.object({
  PORT: text('5173')
    .transform(Number)
    .pipe(z.int('PORT must be a number from 1 to 65535.').min(1).max(65535)),
  LINNET_NETWORK: text('loopback').pipe(
    z.enum(
      ['loopback', 'telegram'],
      'LINNET_NETWORK must be loopback or telegram.',
    ),
  ),
  LINNET_AI: text('auto').pipe(
    z.enum(AI_MODES, 'LINNET_AI must be auto, stand-in or live.'),
  ),
});

/** `credentials` is present only when the preview is to use Telegram itself. */
export function readSettings(env: NodeJS.ProcessEnv) {
  const { data, error } = settings.safeParse(env);
  if (error)
    throw new Error(error.issues.map(issue => issue.message).join('\n'));
  const { PORT: port, LINNET_NETWORK: network, LINNET_AI: aiMode } = data;
  if (network === 'loopback') return { port, network, aiMode };
  return {
    port,
    network,
    // The stand-in is one of the /dev routes, which real accounts do not get.
    aiMode: 'live',
    credentials: readCredentials(env),
  };
}
