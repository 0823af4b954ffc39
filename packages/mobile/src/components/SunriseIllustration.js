import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { LOGO_PATH } from '../constants/logo';
import { useTheme } from '../hooks/useTheme';

const MIN_HEIGHT = 164;
const HORIZON_Y = 300;
const FURROWS_PATH = Array.from({ length: 25 }, (_, index) => {
  const offset = index - 12;
  return `M${195 + offset * 15} ${HORIZON_Y}L${195 + offset * 82} 450`;
}).join('');
const HILLS_PATH = `M0 270Q45 252 95 272Q150 298 195 298Q240 298 295 272Q345 252 390 266V${HORIZON_Y}H0Z`;

/** The gate at sunrise over a ploughed field. It fills the free height and crops to fit. */
export function SunriseIllustration() {
  const { colors, isDark } = useTheme();
  const id = useId();
  const [hasRoom, setHasRoom] = useState(true);
  return (
    <View
      aria-hidden
      style={[styles.frame, !hasRoom && styles.invisible]}
      onLayout={(event) => setHasRoom(event.nativeEvent.layout.height >= MIN_HEIGHT)}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 450"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient id={`${id}glow`} cx="195" cy="258" r="225" gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.55} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}sun`} x1="0" y1="0" x2="0" y2="0.7">
            <Stop offset="0" stopColor={colors.sunlight} />
            <Stop offset="1" stopColor={colors.accent} />
          </LinearGradient>
          <LinearGradient id={`${id}fade`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="390" height={HORIZON_Y} fill={`url(#${id}glow)`} />
        <Circle cx="195" cy="258" r="116" fill={`url(#${id}sun)`} />
        <Path
          d={LOGO_PATH}
          transform="translate(108.6 169) scale(2.7 2.3)"
          fill="none"
          stroke={colors.black}
          strokeWidth={3.2}
          strokeLinecap="round"
        />
        <Path d={HILLS_PATH} fill={isDark ? colors.surface : colors.border} />
        <Rect y={HORIZON_Y} width="390" height="150" fill={isDark ? colors.surface : colors.surfaceRaised} />
        <Path d={`M0 ${HORIZON_Y}H390${FURROWS_PATH}`} stroke={colors.accent} strokeOpacity={0.7} />
        <Rect y={HORIZON_Y} width="390" height="151" fill={`url(#${id}fade)`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  invisible: { opacity: 0 },
  frame: { flexGrow: 1, overflow: 'hidden' },
});
