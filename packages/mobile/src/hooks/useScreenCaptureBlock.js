import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';

import { getDeviceAdapters } from '../services/deviceAdapters';

/** Hides the focused screen from screenshots and screen recordings. */
export function useScreenCaptureBlock() {
  const blockId = useId();

  useFocusEffect(
    useCallback(() => {
      const { screenCapture } = getDeviceAdapters();
      screenCapture.blockCapture(blockId);
      return () => screenCapture.allowCapture(blockId);
    }, [blockId]),
  );
}
