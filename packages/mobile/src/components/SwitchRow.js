import { View } from 'react-native';

import { ListRow } from './ListRow';
import { radii } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

/** A `ListRow` that turns a setting on or off. The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      trailing={track}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  activeTrack: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.white },
}));
