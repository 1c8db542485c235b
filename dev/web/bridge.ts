import type { Bridge } from '../bridgeClient';
import { DEVICE_COOKIE } from '../routes';

// Kept beside the database key, so that clearing one never leaves the other behind.
const deviceId = localStorage.getItem(DEVICE_COOKIE) ?? crypto.randomUUID();
localStorage.setItem(DEVICE_COOKIE, deviceId);
document.cookie = `${DEVICE_COOKIE}=${deviceId}; path=/; samesite=strict`;

export const bridge: Bridge = { host: location.host, deviceId };
