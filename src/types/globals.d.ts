// Present on phones, but missing from React Native's types.
declare function btoa(binary: string): string;
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };
declare function atob(base64: string): string;
