import { View } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { radii, sizes } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

/** `label` is read by screen readers. `hasMark` adds the unread dot. */
export function IconButton({ icon, label, color = 'accentText', hasMark = false, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} color={color} size={24} />
      {hasMark && <View style={styles.mark} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  mark: {
    position: 'absolute',
    top: 10,
    right: 11,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.negative,
  },
}));
