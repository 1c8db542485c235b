import type { AppThunk } from '../../types';
import { friendsChanged } from './friendsSlice';
import { matchContacts } from './matchContacts';

const withAnswer =
  (answer: Promise<boolean>): AppThunk<Promise<void>> =>
  async dispatch => {
    const hasPermission = await answer.catch(() => false);
    dispatch(friendsChanged({ hasPermission }));
    if (hasPermission) await dispatch(matchContacts());
  };

export const openFriendsTab =
  (): AppThunk<Promise<void>> =>
  (dispatch, _, { device }) => {
    dispatch(friendsChanged({ isTabOpen: true }));
    return dispatch(withAnswer(device.requestPermission('contacts')));
  };

export const closeFriendsTab = () => friendsChanged({ isTabOpen: false });

/** The permission and the address book can both change while the app is away. */
export const recheckFriends =
  (): AppThunk =>
  (dispatch, getState, { device }) => {
    const { isTabOpen, hasPermission } = getState().friends;
    if (isTabOpen && hasPermission !== undefined)
      dispatch(withAnswer(device.hasPermission('contacts')));
  };
