// The simulated phones. Each browser profile is one.
import { EventEmitter } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { parse } from 'cookie';
import { z } from 'zod';
import { DEVICE_COOKIE, type DeviceChange, type DeviceState } from '../routes';

/** The id names a folder, so nothing but a UUID is accepted. */
export function deviceOf({ url = '', headers }: IncomingMessage) {
  const id =
    new URLSearchParams(url.split('?')[1]).get('device') ??
    parse(headers.cookie ?? '')[DEVICE_COOKIE];
  return z.uuid().safeParse(id).data;
}

const changed = (state: DeviceState, change: DeviceChange): DeviceState => ({
  ...state,
  ...change,
  permissions: { ...state.permissions, ...change.permissions },
});

export class Devices extends EventEmitter<{ change: [] }> {
  /** Those of each device whose page is open. */
  readonly alerts = new Map<string, unknown[]>();
  private readonly own = new Map<string, DeviceState>();
  private common: DeviceState = {
    locked: false,
    online: true,
    freeBytes: 64e9,
    addressBook: [],
    permissions: {
      contacts: 'ask',
      microphone: 'ask',
      media: 'ask',
      notifications: 'ask',
    },
  };

  stateOf(device = '') {
    return this.own.get(device) ?? this.common;
  }

  /** Without a device, those of all. */
  alertsOf(device?: string) {
    return device
      ? (this.alerts.get(device) ?? [])
      : [...this.alerts.values()].flat();
  }

  /** Without a device, changes all of them, later ones included. */
  change(change: DeviceChange, device?: string) {
    for (const id of device ? [device] : this.own.keys())
      this.own.set(id, changed(this.stateOf(id), change));
    if (!device) this.common = changed(this.common, change);
    this.emit('change');
  }
}
