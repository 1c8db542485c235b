import { z } from 'zod';
import { AI_MODES } from '../aiRouting';

const WHERE =
  'Create an application at https://my.telegram.org/apps and put its values in .env (see .env.example).';

const text = (fallback: string) =>
  z
    .string()
    .optional()
    .transform(value => value?.trim().toLowerCase() || fallback);

const common = z.object({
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

const credentials = z.object({
  TELEGRAM_API_ID: text('').pipe(
    z.string().regex(/^\d+$/, 'TELEGRAM_API_ID must be your api_id, a number.'),
  ),
  TELEGRAM_API_HASH: text('').pipe(
    z
      .string()
      .regex(
        /^[0-9a-f]{32}$/,
        'TELEGRAM_API_HASH must be your api_hash, 32 letters and digits.',
      ),
  ),
});

function read<Values>(
  schema: z.ZodType<Values>,
  env: NodeJS.ProcessEnv,
  advice: string[] = [],
) {
  const result = schema.safeParse(env);
  if (result.success) return result.data;
  throw new Error(
    [...result.error.issues.map(issue => issue.message), ...advice].join('\n'),
  );
}

/** `credentials` is present only when the preview is to use Telegram itself. */
export function readSettings(env: NodeJS.ProcessEnv) {
  const {
    PORT: port,
    LINNET_NETWORK: network,
    LINNET_AI: aiMode,
  } = read(common, env);
  if (network === 'loopback') return { port, network, aiMode };
  const given = read(credentials, env, [WHERE]);
  return {
    port,
    network,
    // The stand-in is one of the /dev routes, which real accounts do not get.
    aiMode: 'live',
    credentials: {
      apiId: Number(given.TELEGRAM_API_ID),
      apiHash: given.TELEGRAM_API_HASH,
    },
  };
}
