import { StyleSheet } from 'react-native';

import { SummaryCard } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';

/** A summary card that starts with a label and a badge. */
export function HeadlineCard({ label, badge, children }) {
  return (
    <SummaryCard>
      <Row isWrapping gap="sm" justify="space-between">
        <Text variant="sectionLabel" color="accentText" style={styles.label}>
          {label}
        </Text>
        {badge}
      </Row>
      {children}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
