import { create as createQrCode } from 'qrcode';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radii } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

// ISO/IEC 18004 requires a light margin of four modules.
const QUIET_ZONE_MODULE_COUNT = 4;

function drawModules(text) {
  const { size, data } = createQrCode(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const sideLength = size + 2 * QUIET_ZONE_MODULE_COUNT;
  return {
    path: squares.join(''),
    viewBox: [-QUIET_ZONE_MODULE_COUNT, -QUIET_ZONE_MODULE_COUNT, sideLength, sideLength].join(' '),
  };
}

/** Black on white in both themes, because some readers fail on an inverted code. */
export function QrCode({ text, label }) {
  const { colors } = useTheme();
  const { path, viewBox } = useMemo(() => drawModules(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, { backgroundColor: colors.white }]}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <Path d={path} fill={colors.black} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 244, height: 244, borderRadius: radii.card },
});
