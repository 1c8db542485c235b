import type { Alert } from '../../types/alert';
import type { Permission } from '../../types/device';

export interface AlertListener {
  onTap(chatId: number): void;
  onDismiss(chatId: number): void;
}

/** The system's alerts, one for each chat. Calls take effect in the order they were made. */
export interface PushGateway {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  openSettings(): Promise<void>;
  /** Replaces the chat's alert. Without permission, nothing appears. */
  show(alert: Alert): Promise<void>;
  withdraw(chatId: number): Promise<void>;
  /** Also reaches alerts that an earlier run of the app left. */
  withdrawAllBut(chatIds: number[]): Promise<void>;
  /** Keeps the app running in the background, where the system allows it. */
  setStayingConnected(isOn: boolean): Promise<void>;
  /** Also reports the tap that launched the app. */
  watch(listener: AlertListener): void;
}
