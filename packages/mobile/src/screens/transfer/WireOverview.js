import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatExecutionTime } from './formatExecutionTime';
import { RecipientList } from './RecipientList';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getWireOverview } from '../../services/api/transfers';

/** The wire hours, the way to the scheduled wires, and the recent recipients. */
export function WireOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overviewQuery = useCachedQuery('wires', getWireOverview);

  function buildRecipientRow(wireRecipient) {
    const { account, institution } = wireRecipient;
    return {
      name: account.name,
      destination: `${institution}\n${t('wire.branchAndAccount', account)}`,
      onPress: () => navigation.navigate('TransferAmount', { wireRecipient }),
    };
  }

  return (
    <QueryBoundary query={overviewQuery} isCompact>
      {({ nextWindowAt, scheduledWires, recentRecipients }) => (
        <>
          <Notice
            icon="time-outline"
            message={
              nextWindowAt ? t('wire.windowClosed', { time: formatExecutionTime(nextWindowAt) }) : t('wire.windowOpen')
            }
          />
          <ListCard>
            <ListRow
              icon="calendar-outline"
              iconColor={scheduledWires.length > 0 ? 'warning' : 'accentText'}
              title={t('wire.scheduledTitle')}
              subtitle={t('wire.scheduledCount', { count: scheduledWires.length })}
              onPress={() => navigation.navigate('ScheduledWires')}
            />
          </ListCard>
          <Section title={t('transfer.recentRecipients')}>
            <RecipientList rows={recentRecipients.map(buildRecipientRow)} />
          </Section>
        </>
      )}
    </QueryBoundary>
  );
}
