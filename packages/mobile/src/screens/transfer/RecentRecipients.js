import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Card, ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { listRecentRecipients } from '../../services/api/transfers';
import { useIsOffline } from '../../stores/connectivityStore';
import { formatPixKey } from '../../utils/pixKey';

/** `onSelect` gets the formatted key, whose punctuation tells a CPF from a phone number. */
export function RecentRecipients({ onSelect }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const recipientsQuery = useCachedQuery('recentRecipients', listRecentRecipients);
  const emptyState = (
    <Card>
      <EmptyState
        isCompact
        icon="people-outline"
        title={t('transfer.noRecipients')}
        message={t('transfer.noRecipientsHint')}
      />
    </Card>
  );

  return (
    <Section title={t('transfer.recentRecipients')}>
      <QueryBoundary query={recipientsQuery} emptyState={emptyState} isCompact>
        {(recipients) => (
          <ListCard>
            {recipients.map(({ name, pixKey }) => (
              <ListRow
                key={pixKey}
                leading={<Avatar name={name} size={42} />}
                title={name}
                subtitle={formatPixKey(pixKey)}
                disabled={isOffline}
                onPress={() => onSelect(formatPixKey(pixKey))}
              />
            ))}
          </ListCard>
        )}
      </QueryBoundary>
    </Section>
  );
}
