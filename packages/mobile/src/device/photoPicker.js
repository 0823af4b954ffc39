import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

// Legible on review, and small enough to upload on a weak signal.
const PHOTO_OPTIONS = { mediaType: 'photo', maxWidth: 1_600, maxHeight: 1_600, quality: 0.8 };

// The server accepts only JPEG and PNG: iOS converts a HEIC photo, and Android hides it.
const GALLERY_OPTIONS = { assetRepresentationMode: 'compatible', restrictMimeTypes: ['image/jpeg', 'image/png'] };

/**
 * @typedef {object} PhotoResult Empty when the customer cancels.
 * @property {{uri: string, file: unknown}} [photo] `uri` is for display and `file` for FormData.
 * @property {'denied' | 'failed'} [failure]
 */

/** @returns {PhotoResult} */
function toPhotoResult({ didCancel, assets }) {
  if (didCancel) {
    return {};
  }
  const { uri, type, fileName } = assets?.[0] ?? {};
  return uri ? { photo: { uri, file: { uri, type, name: fileName } } } : { failure: 'failed' };
}

export const photoPicker = {
  async takePhoto() {
    // react-native-image-picker does not request a permission that the Android manifest declares.
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? toPhotoResult(await launchCamera(PHOTO_OPTIONS)) : { failure: 'denied' };
  },
  choosePhoto: async () => toPhotoResult(await launchImageLibrary({ ...PHOTO_OPTIONS, ...GALLERY_OPTIONS })),
  openSettings: () => Linking.openSettings(),
};
