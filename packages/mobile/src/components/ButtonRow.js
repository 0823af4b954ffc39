import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Stack';

/** Places buttons side by side, or one above the other when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <Row isWrapping>{Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}</Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '35%', maxWidth: '100%' },
});
