// The simulated phone. The server owns the part that /dev/device can change.
import { useSyncExternalStore } from 'react';
import type { Alert } from '../../src/types/alert';
import type { Permission, ShieldLevel } from '../../src/types/device';
import { openSocket } from '../bridgeClient';
import type { DeviceReport, DeviceState, SystemPermission } from '../routes';
import { bridge } from './bridge';

interface PhoneState extends DeviceState {
  /** Newest first. */
  alerts: Alert[];
  bannerChatId?: number;
  /** Present while the system asks for a permission. */
  question?: { name: SystemPermission; answer(permission: Permission): void };
  /** Present while the share sheet is open. */
  sharedText?: string;
  isMicrophoneOn?: boolean;
  staysConnected: boolean;
  shield: ShieldLevel;
  isHidden: boolean;
}

const listeners = new Set<() => void>();
let state: PhoneState = {
  locked: false,
  online: true,
  freeBytes: 0,
  permissions: {},
  addressBook: [],
  alerts: [],
  staysConnected: false,
  shield: 'none',
  isHidden: document.hidden,
};

export const phoneState = () => state;
export const isInFront = ({ locked, isHidden }: PhoneState) =>
  !locked && !isHidden;

export function changePhone(change: Partial<PhoneState>) {
  state = { ...state, ...change };
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const usePhone = () => useSyncExternalStore(subscribe, phoneState);

/** Calls `report` now, and whenever what `pick` finds has changed. */
export function watchPhone(
  pick: (phone: PhoneState) => unknown,
  report: (phone: PhoneState) => void,
) {
  let latest = '';
  function check() {
    const picked = JSON.stringify(pick(state));
    if (picked === latest) return;
    latest = picked;
    report(state);
  }
  subscribe(check);
  check();
}

const socket = openSocket(bridge, 'device');
const opened = new Promise(resolve => (socket.onopen = resolve));
/** Until then, the state is only a guess. */
export const firstReport = new Promise<void>(resolve => {
  socket.onmessage = (event: MessageEvent<string>) => {
    changePhone(JSON.parse(event.data));
    resolve();
  };
});

export const tellServer = (report: DeviceReport) =>
  opened.then(() => socket.send(JSON.stringify(report)));

document.addEventListener('visibilitychange', () =>
  changePhone({ isHidden: document.hidden }),
);
