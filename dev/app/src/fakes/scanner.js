import { fonts, themes } from '@porteira/mobile/src/constants/theme';
import { StyleSheet, TextInput } from 'react-native';

const PERMISSION_ITEM = 'dev.scannerPermission';
const { colors } = themes.dark;

function FakeScannerView({ onScan, style }) {
  return (
    <TextInput
      aria-label="Simulated camera"
      placeholder="Paste a code here"
      placeholderTextColor={colors.textSecondary}
      value=""
      onChangeText={onScan}
      style={[style, styles.camera]}
    />
  );
}

/** A camera that scans whatever is pasted on it. Set the localStorage item to `blocked` to deny access. */
export const fakeScanner = {
  getPermission: async () => localStorage.getItem(PERMISSION_ITEM) ?? 'requestable',
  async requestPermission() {
    localStorage.setItem(PERMISSION_ITEM, 'granted');
    return 'granted';
  },
  openSettings: async () => localStorage.removeItem(PERMISSION_ITEM),
  ScannerView: FakeScannerView,
};

const styles = StyleSheet.create({
  camera: {
    width: '100%',
    backgroundColor: colors.surfaceRaised,
    color: colors.text,
    fontFamily: fonts.regular,
    textAlign: 'center',
  },
});
