import { View } from 'react-native';

import { Text } from './Text';
import { applyOpacity, radii } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { getInitials } from '../utils/text';

/** A name's initials in a gold ring. */
export function Avatar({ name, size = 44 }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        weight="bold"
        color="accentText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.accentText, 0.12),
  },
}));
