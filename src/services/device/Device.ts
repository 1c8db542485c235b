import type {
  Connectivity,
  DeviceLocale,
  PermissionName,
  ShieldLevel,
} from '../../types/device';
import type { DeviceContact } from '../../types/discovery';

/** Each `watch` reports the present value, then every change. */
export interface Device {
  locale: DeviceLocale;
  copyText(text: string): Promise<void>;
  openLink(href: string): Promise<void>;
  shareText(text: string): Promise<void>;
  readAddressBook(): Promise<DeviceContact[]>;
  freeBytes(): Promise<number>;
  hasPermission(name: PermissionName): Promise<boolean>;
  /** Asks the user only if the system still has to. */
  requestPermission(name: PermissionName): Promise<boolean>;
  /** Where a refusal can be undone. */
  openSettings(name: PermissionName): Promise<void>;
  setShield(level: ShieldLevel): void;
  /** For screenshots that a full shield could not refuse. */
  onScreenshot(listener: () => void): void;
  watchConnectivity(listener: (connectivity: Connectivity) => void): void;
  watchForeground(listener: (isForeground: boolean) => void): void;
}
