import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { formatExecutionTime } from './formatExecutionTime';
import { LargeAmount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SummarySkeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { openReceipt } from '../../navigation/actions';
import { getWireOverview } from '../../services/api/transfers';

export function ScheduledWiresScreen({ navigation }) {
  const { t } = useTranslation();
  const overviewQuery = useCachedQuery('wires', getWireOverview);
  const emptyState = (
    <EmptyState
      icon="calendar-outline"
      title={t('wire.noScheduled')}
      message={t('wire.noScheduledHint')}
      action={{ label: t('wire.send'), requiresConnection: true, onPress: () => navigation.navigate('WireAccount') }}
    />
  );

  return (
    <Screen title={t('wire.scheduledTitle')} onRefresh={overviewQuery.refetch}>
      <QueryBoundary
        query={overviewQuery}
        skeleton={<SummarySkeleton contentHeight={96} />}
        emptyState={emptyState}
        isEmpty={({ scheduledWires }) => scheduledWires.length === 0}
      >
        {({ scheduledWires }) => (
          <>
            <Text color="textSecondary">{t('wire.scheduledHint')}</Text>
            {scheduledWires.map((transaction) => (
              <ScheduledWireCard
                key={transaction.id}
                transaction={transaction}
                onOpenReceipt={() => openReceipt(navigation, transaction)}
                onCancel={() => navigation.navigate('WireCancel', { transaction })}
              />
            ))}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function ScheduledWireCard({ transaction, onOpenReceipt, onCancel }) {
  const { t } = useTranslation();
  const { amountCents, executeAt, recipient, details } = transaction;
  return (
    <Card>
      <Row gap="sm">
        <Icon name="time-outline" color="warning" size={18} />
        <Column isFlexible>
          <Text variant="caption" weight="medium" color="warning">
            {t('wire.leavesOn', { time: formatExecutionTime(executeAt) })}
          </Text>
        </Column>
      </Row>
      <LargeAmount cents={-amountCents} />
      <Column>
        <Text weight="medium">{recipient.name}</Text>
        <Text variant="caption" color="textSecondary">
          {`${recipient.institution}\n${t('wire.branchAndAccount', details)}`}
        </Text>
      </Column>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.receipt')}
          aria-label={clsx(t('common.receipt'), recipient.name)}
          onPress={onOpenReceipt}
        />
        <Button
          requiresConnection
          variant="destructive"
          label={t('wire.cancel')}
          aria-label={t('wire.cancelSummary', { name: recipient.name })}
          onPress={onCancel}
        />
      </ButtonRow>
    </Card>
  );
}
