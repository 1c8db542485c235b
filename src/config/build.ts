import { TELEGRAM_API_HASH, TELEGRAM_API_ID } from '@env';

/** Read from .env and inlined when the bundle is built. */
export const apiCredentials = {
  apiId: Number(TELEGRAM_API_ID) || 0,
  apiHash: TELEGRAM_API_HASH ?? '',
};
