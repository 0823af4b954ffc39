import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { spacing } from '../../constants/theme';
import { useIsOffline } from '../../stores/connectivityStore';

/** The `IconButton` at the end of a row that starts a write. */
export function RowAction(buttonProps) {
  return <IconButton disabled={useIsOffline()} style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  // Keeps the full touch target while the icon lines up with the card's padding.
  button: { marginRight: -spacing.md, marginVertical: -spacing.xs },
});
