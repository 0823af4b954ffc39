import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../constants/theme';
import { useCanFetch } from '../../hooks/useCanFetch';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { getDeviceAdapters } from '../../services/deviceAdapters';

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];

/** The camera with its guide and torch. The camera runs only while a scanned code could be looked up. */
export function Viewfinder({ isBusy, onScan, onError }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFocused = useIsFocused();
  const isCameraOn = useCanFetch() && isFocused && !isBusy;
  const { ScannerView } = getDeviceAdapters().scanner;

  return (
    <>
      <View style={styles.frame}>
        {isCameraOn && (
          <>
            <ScannerView isTorchOn={isTorchOn} onScan={onScan} onError={onError} style={StyleSheet.absoluteFill} />
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              color={isTorchOn ? 'accentLight' : 'white'}
              label={isTorchOn ? t('bill.scan.torchOff') : t('bill.scan.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
              style={styles.torch}
            />
          </>
        )}
        {isBusy && <ActivityIndicator aria-hidden size="large" color={colors.accentLight} />}
        {CORNERS.map((corner) => (
          <View key={corner} style={[styles.corner, styles[corner]]} />
        ))}
      </View>
      <Text color="textSecondary" align="center" aria-live="polite">
        {isBusy ? t('bill.scan.lookingUp') : t('bill.scan.hint')}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexGrow: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.summaryCard,
    backgroundColor: colors.black,
    overflow: 'hidden',
  },
  torch: { position: 'absolute', bottom: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.scrim },
  corner: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radii.card,
    borderColor: colors.accentLight,
  },
  topLeft: { top: spacing.xl, left: spacing.xl },
  topRight: { top: spacing.xl, right: spacing.xl, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: spacing.xl, right: spacing.xl, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: spacing.xl, left: spacing.xl, transform: [{ rotate: '270deg' }] },
}));
