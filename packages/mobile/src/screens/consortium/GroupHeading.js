import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';

export const GROUP_ICONS = { cattle: 'cow', tractor: 'tractor-variant', vehicle: 'car-pickup', property: 'barn' };

/** The first row of a group's or a quota's card. `badge` holds `Badge` props. */
export function GroupHeading({ group, subtitle, badge }) {
  return (
    <Row>
      <IconTile name={GROUP_ICONS[group.category]} />
      <Row isWrapping gap="xs" justify="space-between" style={styles.content}>
        <Column style={styles.text}>
          <Text weight="medium">{group.name}</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
        {badge && (
          <View>
            <Badge {...badge} />
          </View>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  text: { flexShrink: 1 },
});
