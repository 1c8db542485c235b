declare module '@env' {
  export const TELEGRAM_API_ID: string | undefined;
  export const TELEGRAM_API_HASH: string | undefined;
}
