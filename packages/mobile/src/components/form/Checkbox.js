import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** An acknowledgement or an opt-in. */
export function Checkbox({ label, isChecked, onChange }) {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)} style={styles.row}>
      <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={26} />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
