import { View } from 'react-native';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

const STEP_STATES = {
  done: { icon: 'checkmark-circle', color: 'positive' },
  current: { icon: 'radio-button-on', color: 'accentText' },
  upcoming: { icon: 'ellipse-outline', color: 'inputBorder' },
  failed: { icon: 'close-circle', color: 'negative' },
};

/** @param {{steps: {title: string, subtitle?: string, state: keyof typeof STEP_STATES}[]}} props */
export function StatusTimeline({ steps }) {
  const styles = useStyles();
  return (
    <View>
      {steps.map(({ title, subtitle, state }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={title} accessible align="stretch">
            <Column align="center">
              <Icon name={STEP_STATES[state].icon} color={STEP_STATES[state].color} size={20} />
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Column isFlexible style={!isLast && styles.spacedStep}>
              <Text weight="medium" color={state === 'upcoming' ? 'textSecondary' : 'text'}>
                {title}
              </Text>
              {subtitle && (
                <Text variant="caption" color="textSecondary">
                  {subtitle}
                </Text>
              )}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
  spacedStep: { paddingBottom: spacing.lg },
}));
