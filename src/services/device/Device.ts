import type { Connectivity, DeviceLocale } from '../../types/device';

/** Each `watch` reports the present value, then every change. */
export interface Device {
  locale: DeviceLocale;
  copyText(text: string): Promise<void>;
  openLink(href: string): Promise<void>;
  watchConnectivity(listener: (connectivity: Connectivity) => void): void;
  watchForeground(listener: (isForeground: boolean) => void): void;
}
