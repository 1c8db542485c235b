// The shapes that the preview's server and its page exchange.
import { z } from 'zod';

const permission = z.enum(['ask', 'granted', 'denied']);

export const deviceChange = z
  .strictObject({
    locked: z.boolean(),
    online: z.boolean(),
    permissions: z.partialRecord(
      z.enum(['contacts', 'microphone', 'media', 'notifications']),
      permission,
    ),
  })
  .partial();

export type DeviceChange = z.infer<typeof deviceChange>;
export type DeviceState = Required<DeviceChange>;

export interface Account {
  phone: string;
  name: string;
  userId: number;
  password?: string;
}

export type Network = 'loopback' | 'telegram';

export const DEVICE_COOKIE = 'linnet-device';
