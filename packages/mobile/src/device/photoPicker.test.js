import { Camera } from 'expo-camera';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

const URI = 'file:///cache/photo.jpg';

test('asks the camera for at most 1,600 pixels a side', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCamera.mockResolvedValue({ didCancel: true });

  await photoPicker.takePhoto();

  expect(launchCamera).toHaveBeenCalledWith(expect.objectContaining({ maxWidth: 1_600, maxHeight: 1_600 }));
});

test('reports a denied camera permission', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.takePhoto()).toEqual({ failure: 'denied' });
});

test.each([
  [
    'a photo',
    { assets: [{ uri: URI, type: 'image/jpeg', fileName: 'photo.jpg' }] },
    { photo: { uri: URI, file: { uri: URI, type: 'image/jpeg', name: 'photo.jpg' } } },
  ],
  ['a cancellation', { didCancel: true }, {}],
  ['a failure', { errorCode: 'others' }, { failure: 'failed' }],
])('reports %s from the gallery', async (_name, response, expected) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await photoPicker.choosePhoto()).toEqual(expected);
});
