import type { RootState } from '../../types';

const STATUSES = { granted: 'on', denied: 'blocked', ask: 'unasked' } as const;

export const selectAlertStatus = ({ settings, device }: RootState) =>
  settings.alerts.isOn ? STATUSES[device.alertPermission] : 'off';
