import { startOfToday } from 'date-fns/startOfToday';
import type { PermissionName } from '../../../types/device';
import type { AppThunk } from '../../types';
import { checkAlertPermission } from '../alerts/alertsThunks';
import { retryKeychain } from '../auth/authThunks';
import { recheckFriends } from '../friends/friendsThunks';
import { reportScreenshot } from '../secretChats/secretChatsThunks';
import { toastOnFailure } from '../toasts/toastsThunks';
import { deviceChanged } from './deviceSlice';

export const refreshToday = () =>
  deviceChanged({ today: startOfToday().getTime() });

export const copyText = (text: string) =>
  toastOnFailure(({ device }) => device.copyText(text), 'copied');

export const openLink = (href: string) =>
  toastOnFailure(({ device }) => device.openLink(href));

/** Resolves with whether it is granted. A refusal is explained. */
export const askPermission =
  (name: PermissionName): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { device }) => {
    const isGranted = await device.requestPermission(name).catch(() => false);
    if (!isGranted) dispatch(deviceChanged({ refusedPermission: name }));
    return isGranted;
  };

export const openPermissionSettings = (name: PermissionName) =>
  toastOnFailure(({ device }) => device.openSettings(name));

export const watchDevice =
  (): AppThunk =>
  (dispatch, _, { device, network, files }) => {
    const { country, uses24HourClock } = device.locale;
    dispatch(
      deviceChanged({ country, uses24HourClock, fileOrigin: files.origin }),
    );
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
      dispatch(recheckFriends());
    });
    device.onScreenshot(() => dispatch(reportScreenshot()));
  };
