import { View } from 'react-native';

import { radii } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';

/** `progress` is from 0 to 1. `label` is read by screen readers. */
export function ProgressBar({ progress, label, color = 'accent' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const progressPct = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progressPct}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${progressPct}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
}));
