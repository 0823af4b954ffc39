import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuotaActions } from './QuotaActions';
import { LargeAmount } from '../../../components/Amount';
import { SummaryCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { KeyFigures } from '../../../components/KeyFigures';
import { ProgressBar } from '../../../components/ProgressBar';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../constants/theme';
import { formatDate } from '../../../utils/dates';
import { formatCents } from '../../../utils/formatNumber';
import { GroupHeading } from '../GroupHeading';

const STATUS_COLORS = {
  active: 'positive',
  awarded: 'accentText',
  letter_used: 'textSecondary',
  cancelled: 'textSecondary',
  defaulted: 'negative',
};

/** A quota's state and next actions. With `onPress`, its summary opens the quota. */
export function QuotaCard({ quota, onPress }) {
  const { t } = useTranslation();
  const Summary = onPress ? Touchable : View;
  const isAwarded = quota.status === 'awarded';

  return (
    <SummaryCard>
      <Summary onPress={onPress} style={styles.summary}>
        <GroupHeading
          group={quota.group}
          subtitle={t('quotas.number', { number: quota.number })}
          badge={{ label: t(`quotas.status.${quota.status}`), color: STATUS_COLORS[quota.status] }}
        />
        <Row gap="xs" justify="space-between">
          <Column>
            <LargeAmount cents={getHeadlineCents(quota)} />
            {isAwarded && <Caption text={t('quotas.availableOnLetter')} />}
          </Column>
          {onPress && <Icon name="chevron-forward" color="textSecondary" size={18} />}
        </Row>
        {quota.refund ? (
          <Caption
            text={t(quota.refund.isPaid ? 'quotas.refunded' : 'quotas.refundScheduled', {
              date: formatDate(quota.refund.date),
            })}
          />
        ) : (
          <QuotaProgress quota={quota} />
        )}
      </Summary>
      <QuotaActions quota={quota} />
    </SummaryCard>
  );
}

/** Returns what the quota is worth to its holder now: its refund, its available letter or its credit. */
function getHeadlineCents({ status, refund, letterAvailableCents, letterValueCents, group }) {
  if (refund) {
    return refund.amountCents;
  }
  return status === 'awarded' ? letterAvailableCents : letterValueCents || group.creditValueCents;
}

function QuotaProgress({ quota }) {
  const { t } = useTranslation();
  const { group, nextInstalment, paidCount, dueCount } = quota;
  const isOverdue = quota.overdueCount > 0;
  const figures = [
    nextInstalment && {
      label: t(isOverdue ? 'instalments.overdue' : 'instalments.next'),
      value: `${formatCents(nextInstalment.totalCents)} · ${formatDate(nextInstalment.dueDate, 'dayMonth')}`,
      color: isOverdue ? 'negative' : 'text',
    },
    quota.status === 'active' && { label: t('draws.title'), value: formatDate(group.nextDrawAt, 'dayMonth') },
  ].filter(Boolean);

  return (
    <>
      <Column gap="sm">
        <ProgressBar progress={paidCount / group.termMonths} label={t('instalments.progress')} />
        <Row justify="space-between">
          <Caption text={t('instalments.paidCount', { count: paidCount })} />
          <Caption text={t('instalments.dueCount', { count: dueCount })} />
        </Row>
      </Column>
      {figures.length > 0 && <KeyFigures figures={figures} />}
    </>
  );
}

function Caption({ text }) {
  return (
    <Text variant="caption" color="textSecondary">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
