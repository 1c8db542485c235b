import { startOfToday } from 'date-fns/startOfToday';
import type { AppThunk } from '../../types';
import { deviceChanged } from './deviceSlice';

export const refreshToday = () =>
  deviceChanged({ today: startOfToday().getTime() });

export const watchDevice =
  (): AppThunk =>
  (dispatch, _, { device, network }) => {
    const { country, uses24HourClock } = device.locale;
    dispatch(deviceChanged({ country, uses24HourClock }));
    device.watchConnectivity(network.setConnectivity);
    device.watchForeground(isForeground => {
      network.setForeground(isForeground);
      dispatch(deviceChanged({ isForeground }));
      dispatch(refreshToday());
    });
  };
