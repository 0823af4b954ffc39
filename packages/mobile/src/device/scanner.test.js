import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { scanner } from './scanner';

jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: jest.fn() }, CameraView: 'CameraView' }));

test.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['requestable', { granted: false, canAskAgain: true }],
  ['blocked', { granted: false, canAskAgain: false }],
])('reports the permission as %s', async (expected, response) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await scanner.getPermission()).toBe(expected);
});

test.each([
  ['reports a QR code', { type: 'qr', data: '000201' }, 1],
  ['reports a whole bill barcode', { type: 'itf14', data: '7'.repeat(44) }, 1],
  ['ignores part of a bill barcode', { type: 'itf14', data: '7'.repeat(20) }, 0],
])('%s', (_, barcode, expectedCallCount) => {
  const handleScan = jest.fn();
  render(<scanner.ScannerView onScan={handleScan} />);

  fireEvent(screen.root, 'barcodeScanned', barcode);

  expect(handleScan).toHaveBeenCalledTimes(expectedCallCount);
});
