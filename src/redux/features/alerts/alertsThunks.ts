import { ignore } from '../../../utils/ignore';
import type { AppThunk } from '../../types';
import { deviceChanged } from '../device/deviceSlice';
import { chooseAlertSetting } from '../settings/settingsThunks';
import { toastOnFailure } from '../toasts/toastsThunks';
import { alertCleared, alertTapped, tapFollowed } from './alertsSlice';

/** The messages stay unread. */
export const dismissAlert =
  (chatId: number): AppThunk =>
  (dispatch, getState, { network }) => {
    network.dismissAlerts(getState().alerts.byChat[chatId] ?? []).catch(ignore);
    dispatch(alertCleared(chatId));
  };

export const watchAlerts =
  (): AppThunk =>
  (dispatch, _, { push }) =>
    push.watch({
      onTap: chatId => dispatch(alertTapped(chatId)),
      onDismiss: chatId => dispatch(dismissAlert(chatId)),
    });

/** After a cold start, the chat may lie beyond those that have been loaded. */
export const followTap =
  (chatId: number, open: () => void): AppThunk =>
  dispatch => {
    dispatch(tapFollowed());
    dispatch(
      toastOnFailure(({ network }) => network.loadChat(chatId).then(open)),
    );
  };

/** It can change in the system's settings while the app is away. */
export const checkAlertPermission =
  (): AppThunk =>
  (dispatch, _, { push }) => {
    push
      .getPermission()
      .then(
        alertPermission => dispatch(deviceChanged({ alertPermission })),
        ignore,
      );
  };

export const turnAlertsOn = (): AppThunk => dispatch => {
  dispatch(chooseAlertSetting('isOn', true));
  dispatch(
    toastOnFailure(async ({ push }) =>
      dispatch(
        deviceChanged({ alertPermission: await push.requestPermission() }),
      ),
    ),
  );
};

export const openAlertSettings = () =>
  toastOnFailure(({ push }) => push.openSettings());
