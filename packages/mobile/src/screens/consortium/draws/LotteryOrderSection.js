import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { radii, spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useTheme';

const PAGE_SIZE = 60;

/** The eligible quota numbers in lottery order, with the member's own in gold. */
export function LotteryOrderSection({ draw: { lotteryOrder, ownQuotas } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const ownNumbers = ownQuotas.map(({ number }) => number).filter((number) => lotteryOrder.includes(number));

  return (
    <Section title={t('draws.lotteryOrder')}>
      <Card>
        <Row isWrapping gap="sm">
          {lotteryOrder.slice(0, visibleCount).map((number) => (
            <View key={number} style={[styles.number, ownNumbers.includes(number) && styles.ownNumber]}>
              <Text weight="bold" color={ownNumbers.includes(number) ? 'onAccent' : 'text'}>
                {number}
              </Text>
            </View>
          ))}
        </Row>
        {visibleCount < lotteryOrder.length && (
          <Button
            variant="link"
            label={t('draws.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        {ownNumbers.map((number) => (
          <Text key={number} variant="caption" weight="bold">
            {t('draws.position', {
              number,
              position: lotteryOrder.indexOf(number) + 1,
              entrantCount: lotteryOrder.length,
            })}
          </Text>
        ))}
        <Text variant="caption" color="textSecondary">
          {t('draws.lotteryHint')}
        </Text>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  number: {
    minWidth: 38,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  ownNumber: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
