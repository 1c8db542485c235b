// Present on phones, but missing from React Native's types.
declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };
