declare module '@env' {
  export const LINNET_PREVIEW: string;
}
