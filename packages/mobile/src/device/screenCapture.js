import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

/** Capture stays blocked until every blockId has been allowed again. */
export const screenCapture = {
  blockCapture: (blockId) => preventScreenCaptureAsync(blockId),
  allowCapture: (blockId) => allowScreenCaptureAsync(blockId),
};
