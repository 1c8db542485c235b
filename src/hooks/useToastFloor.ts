import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toastFloorMoved } from '../redux/features/toasts/toastsSlice';
import { useStoreDispatch } from './store';

/** Gives the `onLayout` of a bar at the bottom that toasts must clear, by `gap` more. */
export function useToastFloor(gap = 0) {
  const dispatch = useStoreDispatch();
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      dispatch(toastFloorMoved(height));
      return () => dispatch(toastFloorMoved(0));
    }, [dispatch, height]),
  );
  return ({ nativeEvent }: LayoutChangeEvent) =>
    setHeight(nativeEvent.layout.height - bottom + gap);
}
