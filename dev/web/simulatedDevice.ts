import type { Device } from '../../src/services/device/Device';
import { openSocket } from '../bridgeClient';
import type { DeviceState } from '../routes';
import { bridge } from './bridge';

const listeners = new Set<(state: DeviceState) => void>();
let state: DeviceState = { locked: false, online: true, permissions: {} };

openSocket(bridge, 'device').onmessage = (event: MessageEvent<string>) => {
  state = JSON.parse(event.data);
  for (const listener of listeners) listener(state);
};

export function watchSimulatedDevice(listener: (state: DeviceState) => void) {
  listeners.add(listener);
  listener(state);
  return () => {
    listeners.delete(listener);
  };
}

const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();

export const simulatedDevice: Device = {
  locale: {
    languageTag: locale,
    country: new Intl.Locale(locale).maximize().region ?? '',
    uses24HourClock: !hour12,
  },
  copyText: text => navigator.clipboard.writeText(text),
  async openLink(href) {
    open(href, '_blank', 'noreferrer');
  },
  watchConnectivity: listener =>
    watchSimulatedDevice(({ online }) => listener(online ? 'wifi' : 'none')),
  watchForeground(listener) {
    const report = () => listener(!state.locked && !document.hidden);
    watchSimulatedDevice(report);
    document.addEventListener('visibilitychange', report);
  },
};
