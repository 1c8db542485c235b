import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect } from 'react';
import { refreshToday } from '../redux/features/device/deviceThunks';
import { useStoreDispatch, useStoreSelector } from './store';

const TIMER_SLACK_MS = 1000;

/** Turns "Today" into "Yesterday" while the app stays open. */
export function useMidnightRefresh() {
  const dispatch = useStoreDispatch();
  const today = useStoreSelector(state => state.device.today);
  const isForeground = useStoreSelector(state => state.device.isForeground);
  useEffect(() => {
    if (!isForeground) return undefined;
    const delay = startOfTomorrow().getTime() - Date.now() + TIMER_SLACK_MS;
    const timer = setTimeout(() => dispatch(refreshToday()), delay);
    return () => clearTimeout(timer);
  }, [dispatch, today, isForeground]);
}
