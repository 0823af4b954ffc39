import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Card, ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { useIsOffline } from '../../stores/connectivityStore';

/** @param {{rows: {name: string, destination: string, onPress: () => void}[]}} props */
export function RecipientList({ rows }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (rows.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon="people-outline"
          title={t('transfer.noRecipients')}
          message={t('transfer.noRecipientsHint')}
        />
      </Card>
    );
  }
  return (
    <ListCard>
      {rows.map(({ name, destination, onPress }, index) => (
        <ListRow
          key={index}
          leading={<Avatar name={name} size={42} />}
          title={name}
          subtitle={destination}
          disabled={isOffline}
          onPress={onPress}
        />
      ))}
    </ListCard>
  );
}
