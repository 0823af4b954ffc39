import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useOpenLink } from '../../hooks/useOpenLink';

/** Tells an account with no transactions from a filter that matches none. */
export function StatementEmptyState({ filter, isAccountEmpty, onChoosePeriod }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();

  if (isAccountEmpty) {
    return (
      <EmptyState
        isCompact
        icon="receipt-outline"
        title={t('home.noTransactions')}
        message={t('home.noTransactionsHint')}
        action={{ label: t('home.receiveMoney'), onPress: () => openLink('receive') }}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      icon={filter.search ? 'search-outline' : 'calendar-outline'}
      title={filter.search ? t('common.noMatches') : t('statement.emptyPeriod', { context: filter.direction })}
      message={filter.search ? t('statement.noMatchesHint') : t('statement.emptyPeriodHint')}
      action={{ label: t('statement.changePeriod'), onPress: onChoosePeriod }}
    />
  );
}
