import { View } from 'react-native';

/** Scan with `fireEvent(screen.getByTestId('camera'), 'scan', code)`. */
export function createFakeScanner() {
  return {
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
    openSettings: jest.fn(async () => {}),
    ScannerView: (props) => <View testID="camera" {...props} />,
  };
}
