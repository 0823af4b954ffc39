import { View } from 'react-native';

import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { radii } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

const RISK_LEVELS = [1, 2, 3, 4, 5];

/** The five-step risk scale, filled up to `risk`, between its title and its explanation. */
export function RiskMeter({ risk, title, message }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Text weight="medium">{title}</Text>
      <Row aria-hidden gap="xs">
        {RISK_LEVELS.map((level) => (
          <View key={level} style={[styles.step, level <= risk && styles.filledStep]} />
        ))}
      </Row>
      <Text variant="caption" color="textSecondary">
        {message}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.border },
  filledStep: { backgroundColor: colors.accent },
}));
