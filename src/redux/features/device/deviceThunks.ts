import { startOfToday } from 'date-fns/startOfToday';
import type { AppThunk } from '../../types';
import { checkAlertPermission } from '../alerts/alertsThunks';
import { retryKeychain } from '../auth/authThunks';
import { reportScreenshot } from '../secretChats/secretChatsThunks';
import { toastOnFailure } from '../toasts/toastsThunks';
import { deviceChanged } from './deviceSlice';

export const refreshToday = () =>
  deviceChanged({ today: startOfToday().getTime() });

export const copyText = (text: string) =>
  toastOnFailure(({ device }) => device.copyText(text), 'copied');

export const openLink = (href: string) =>
  toastOnFailure(({ device }) => device.openLink(href));

export const watchDevice =
  (): AppThunk =>
  (dispatch, _, { device, network }) => {
    const { country, uses24HourClock } = device.locale;
    dispatch(deviceChanged({ country, uses24HourClock }));
    device.watchConnectivity(connectivity => {
      network.setConnectivity(connectivity);
      dispatch(deviceChanged({ isOnline: connectivity !== 'none' }));
    });
    device.watchForeground(isForeground => {
      network.setForeground(isForeground);
      dispatch(deviceChanged({ isForeground }));
      dispatch(refreshToday());
      if (!isForeground) return;
      dispatch(retryKeychain());
      dispatch(checkAlertPermission());
    });
    device.onScreenshot(() => dispatch(reportScreenshot()));
  };
