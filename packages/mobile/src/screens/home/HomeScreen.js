import { useTranslation } from 'react-i18next';

import { ActionItems } from './ActionItems';
import { AttemptList } from './AttemptList';
import { BalanceCard } from './BalanceCard';
import { HomeHeader } from './HomeHeader';
import { RecentTransactions } from './RecentTransactions';
import { Shortcuts } from './Shortcuts';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ListSkeleton, Skeleton, SummarySkeleton } from '../../components/Skeleton';
import { useCustomer } from '../../hooks/useCustomer';
import { useHomeQuery } from '../../hooks/useHomeQuery';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useIsOffline } from '../../stores/connectivityStore';
import { ForecastLink } from '../forecast/ForecastLink';

export function HomeScreen() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const homeQuery = useHomeQuery({ isPolling: true });
  const isBlocked = useCustomer().status === 'blocked';
  const isOffline = useIsOffline();
  const isStale = isOffline || Boolean(homeQuery.error);
  const home = homeQuery.data;

  return (
    <Screen header={<HomeHeader unreadCount={home?.unreadNotificationCount ?? 0} />} onRefresh={homeQuery.refetch}>
      {isBlocked && (
        <Notice
          tone="error"
          icon="lock-closed-outline"
          title={t('home.blockedTitle')}
          message={t('home.blockedMessage')}
          action={{ label: t('refusalActions.customer_blocked'), onPress: () => openLink('support') }}
        />
      )}
      <QueryBoundary query={homeQuery} skeleton={<SummarySkeleton />} hasOwnTimestamp isCompact>
        {() => <BalanceCard home={home} staleSince={isStale ? homeQuery.updatedAt : null} />}
      </QueryBoundary>
      <AttemptList />
      <Shortcuts canMoveMoney={!isOffline && !isBlocked} />
      {home && <ActionItems actionItems={home.actionItems} receivableCents={home.account.receivableCents} />}
      {home && <RecentTransactions transactions={home.recentTransactions} />}
      {!home && !isStale && (
        <Skeleton>
          <ListSkeleton />
        </Skeleton>
      )}
      <ForecastLink />
    </Screen>
  );
}
