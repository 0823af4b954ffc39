import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_FILTER, PartnerFilters } from './PartnerFilters';
import { PartnerRow } from './PartnerRow';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOpenLink } from '../../hooks/useOpenLink';
import { listPartners } from '../../services/api/partners';

export function PartnersScreen() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const partnersQuery = useCachedQuery('partners', listPartners);
  const emptyState = (
    <EmptyState
      icon="business-outline"
      title={t('partners.emptyTitle')}
      message={t('partners.emptyMessage')}
      action={{ label: t('partners.suggest'), onPress: () => openLink('support') }}
    />
  );

  return (
    <Screen title={t('partners.title')} onRefresh={partnersQuery.refetch}>
      <QueryBoundary query={partnersQuery} emptyState={emptyState}>
        {(partners) => <PartnerList partners={partners} />}
      </QueryBoundary>
    </Screen>
  );
}

function PartnerList({ partners }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_FILTER);
  const matches = partners.filter(
    ({ kind, region }) => (!filter.kind || kind === filter.kind) && (!filter.region || region === filter.region),
  );

  return (
    <>
      <Text color="textSecondary">{t('partners.introduction')}</Text>
      <PartnerFilters partners={partners} filter={filter} onChange={setFilter} />
      {matches.length > 0 ? (
        <ListCard>
          {matches.map((partner) => (
            <PartnerRow key={partner.id} partner={partner} />
          ))}
        </ListCard>
      ) : (
        <EmptyState
          isCompact
          icon="search"
          title={t('partners.noMatchesTitle')}
          message={t('partners.noMatchesMessage')}
          action={{ label: t('partners.clearFilters'), onPress: () => setFilter(NO_FILTER) }}
        />
      )}
    </>
  );
}
