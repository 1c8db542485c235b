import type {
  Connectivity,
  DeviceLocale,
  ShieldLevel,
} from '../../types/device';

/** Each `watch` reports the present value, then every change. */
export interface Device {
  locale: DeviceLocale;
  copyText(text: string): Promise<void>;
  openLink(href: string): Promise<void>;
  setShield(level: ShieldLevel): void;
  /** For screenshots that a full shield could not refuse. */
  onScreenshot(listener: () => void): void;
  watchConnectivity(listener: (connectivity: Connectivity) => void): void;
  watchForeground(listener: (isForeground: boolean) => void): void;
}
