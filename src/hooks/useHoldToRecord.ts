import { useEffect, useMemo, useRef, useState } from 'react';
import {
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { DOUBLE_TAP_MS, VOICE_CANCEL_SHARE } from '../config/limits';
import {
  recordingAsked,
  recordingEnded,
} from '../redux/features/sound/recordingSlice';
import { useStoreDispatch } from './store';

/** A pan that has not moved can tell a release from an interruption only once it is active. */
const HOLD_MS = 1;

export function useHoldToRecord(
  chatId: number,
  replyToId?: number,
  isHandsFree?: boolean,
) {
  const dispatch = useStoreDispatch();
  const cancelAt = useRef(-Infinity);
  const slide = useSharedValue(0);
  const [willCancel, setWillCancel] = useState(false);
  // The button takes Send's place, where the second half of a double tap lands.
  const [shownAt] = useState(Date.now);
  const liftedAt = useRef(shownAt);

  useEffect(
    () => () => {
      dispatch(recordingEnded({ chatId, ending: 'cancel' }));
    },
    [dispatch, chatId],
  );

  const config = useMemo(
    (): PanGestureConfig => ({
      enabled: !isHandsFree,
      runOnJS: true,
      activateAfterLongPress: HOLD_MS,
      onBegin() {
        liftedAt.current = Infinity;
        if (Date.now() - shownAt > DOUBLE_TAP_MS)
          dispatch(recordingAsked({ chatId, replyToId }));
      },
      onUpdate({ translationX }) {
        slide.set(Math.min(translationX, 0));
        setWillCancel(translationX < cancelAt.current);
      },
      onDeactivate({ canceled, translationX }) {
        if (canceled || translationX < cancelAt.current)
          dispatch(recordingEnded({ chatId, ending: 'cancel' }));
      },
      onFinalize() {
        // Too late to undo a cancellation.
        dispatch(recordingEnded({ chatId, ending: 'send' }));
        liftedAt.current = Date.now();
        slide.set(0);
        setWillCancel(false);
      },
    }),
    [dispatch, chatId, replyToId, isHandsFree, slide, shownAt],
  );

  return {
    gesture: usePanGesture(config),
    slide,
    willCancel,
    setWidth(width: number) {
      cancelAt.current = -width * VOICE_CANCEL_SHARE;
    },
    /** For a screen reader or a keyboard. The press that ends a hold is ignored. */
    startHandsFree() {
      if (Date.now() - liftedAt.current > DOUBLE_TAP_MS)
        dispatch(recordingAsked({ chatId, replyToId, isHandsFree: true }));
    },
  };
}
