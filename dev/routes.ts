// The shapes that the preview's server and its page exchange.
import { z } from 'zod';

export const permission = z.enum(['ask', 'granted', 'denied']);

const systemPermission = z.enum([
  'contacts',
  'microphone',
  'media',
  'notifications',
]);
export type SystemPermission = z.infer<typeof systemPermission>;

export const deviceChange = z
  .strictObject({
    locked: z.boolean(),
    online: z.boolean(),
    freeBytes: z.number().nonnegative(),
    permissions: z.partialRecord(systemPermission, permission),
    addressBook: z.array(
      z.strictObject({
        firstName: z.string().default(''),
        lastName: z.string().default(''),
        numbers: z.array(z.string()),
      }),
    ),
  })
  .partial();

export type DeviceChange = z.infer<typeof deviceChange>;
export type DeviceState = Required<DeviceChange>;

/** What a page says of its phone: a change, or the alerts now shown. */
export const deviceReport = deviceChange.extend({
  alerts: z.array(z.unknown()).optional(),
});
export type DeviceReport = z.infer<typeof deviceReport>;

export const testMessage = z.strictObject({
  phone: z.string(),
  secret: z.boolean().optional(),
});
export type TestMessage = z.infer<typeof testMessage>;

export interface Account {
  phone: string;
  name: string;
  userId: number;
  password?: string;
}

export type Network = 'loopback' | 'telegram';

export const DEVICE_COOKIE = 'linnet-device';
