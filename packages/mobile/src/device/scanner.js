import { Camera, CameraView } from 'expo-camera';
import { Linking } from 'react-native';

// itf14 selects Interleaved 2 of 5 of any length, which is a bill's symbology.
const SCANNER_SETTINGS = { barcodeTypes: ['qr', 'itf14'] };
const BILL_BARCODE_LENGTH = 44;

/** @returns {'granted' | 'requestable' | 'blocked'} Only the phone's settings can lift `blocked`. */
function toPermission({ granted, canAskAgain }) {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'blocked';
}

function ScannerView({ isTorchOn, onScan, onError, style }) {
  function handleBarcode({ type, data }) {
    // A bill that is partly out of view can decode as a shorter number.
    if (type === 'qr' || data.length === BILL_BARCODE_LENGTH) {
      onScan(data);
    }
  }

  return (
    <CameraView
      barcodeScannerSettings={SCANNER_SETTINGS}
      enableTorch={isTorchOn}
      onBarcodeScanned={handleBarcode}
      onMountError={onError}
      style={style}
    />
  );
}

export const scanner = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermission),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermission),
  openSettings: () => Linking.openSettings(),
  ScannerView,
};
