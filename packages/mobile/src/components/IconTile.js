import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { applyOpacity, radii } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/** An icon on a tint of its own colour. */
export function IconTile({ name, color = 'accentText', size = 42, isRound = false }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: isRound ? radii.pill : radii.input };
  return (
    <View style={[styles.tile, shape, { backgroundColor: applyOpacity(colors[color], 0.14) }]}>
      <Icon name={name} color={color} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
