import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { spacing } from '../constants/theme';

/** The upper-case gold label, with an optional link at its right. */
export function SectionHeader({ title, actionLabel, onAction }) {
  return (
    <Row justify="space-between">
      <Text role="heading" variant="sectionLabel" color="accentText" style={styles.title}>
        {title}
      </Text>
      {actionLabel && <Button variant="link" label={actionLabel} onPress={onAction} style={styles.action} />}
    </Row>
  );
}

/** A `SectionHeader` and its content. */
export function Section({ children, ...headerProps }) {
  return (
    <Column gap="md" style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs },
  title: { flexShrink: 1 },
  // Keeps the full touch target without making the header taller.
  action: { marginVertical: -spacing.lg },
});
