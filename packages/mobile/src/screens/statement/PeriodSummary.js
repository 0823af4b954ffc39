import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatPeriodDates } from './period';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SkeletonBlock } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useOpenLink } from '../../hooks/useOpenLink';

function TotalCard({ label, cents, color }) {
  return (
    <Card accessible style={styles.totalCard}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Amount cents={cents} color={color} style={styles.total} />
    </Card>
  );
}

/** The period's dates and totals, with the link to the cash book. */
export function PeriodSummary({ period, totals }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Column>
      <Row gap="sm">
        <Text variant="caption" color="textSecondary" style={styles.dates}>
          {formatPeriodDates(period)}
        </Text>
        <Button
          variant="link"
          icon="book-outline"
          label={t('statement.cashBook')}
          onPress={() => openLink('cash-book')}
        />
      </Row>
      {totals && (
        <Row isWrapping>
          <TotalCard label={t('statement.totals.in')} cents={totals.inCents} color="positive" />
          <TotalCard label={t('statement.totals.out')} cents={totals.outCents} />
        </Row>
      )}
    </Column>
  );
}

export function PeriodTotalsSkeleton() {
  const card = (
    <Card style={styles.totalCard}>
      <SkeletonBlock width="50%" height={18} />
      <SkeletonBlock width="85%" height={20} />
    </Card>
  );
  return (
    <Row>
      {card}
      {card}
    </Row>
  );
}

const styles = StyleSheet.create({
  dates: { flex: 1 },
  totalCard: { flexGrow: 1, minWidth: '45%', gap: spacing.xs, padding: spacing.md },
  total: { fontSize: 16 },
});
