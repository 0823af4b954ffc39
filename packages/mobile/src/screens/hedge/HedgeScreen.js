import { useTranslation } from 'react-i18next';

import { HedgeRow } from './HedgeRow';
import { MarketPrices } from './MarketPrices';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card, ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ListSkeleton, SummarySkeleton } from '../../components/Skeleton';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOpenLink } from '../../hooks/useOpenLink';
import { getHedgeOverview } from '../../services/api/hedges';
import { formatCents } from '../../utils/formatNumber';

export function HedgeScreen({ navigation }) {
  const { t } = useTranslation();
  const overviewQuery = useCachedQuery('hedgeOverview', getHedgeOverview, { isPolling: true });
  const hasReceivable = overviewQuery.data?.receivableCents > 0;

  const footer = (
    <ButtonRow>
      <Button
        requiresConnection
        disabled={hasReceivable}
        label={t('hedge.commodityForm.title')}
        onPress={() => navigation.navigate('CommodityHedge')}
      />
      <Button
        requiresConnection
        disabled={hasReceivable}
        variant="secondary"
        label={t('hedge.fxForm.title')}
        onPress={() => navigation.navigate('FxDeal')}
      />
    </ButtonRow>
  );
  const skeleton = (
    <>
      <SummarySkeleton contentHeight={86} />
      <ListSkeleton rowCount={5} />
    </>
  );

  return (
    <Screen title={t('hedge.title')} footer={footer} onRefresh={overviewQuery.refetch}>
      <QueryBoundary query={overviewQuery} skeleton={skeleton}>
        {({ referencePrices, dollarHistory, openHedges, receivableCents }) => (
          <>
            {hasReceivable && <ReceivableNotice receivableCents={receivableCents} />}
            <MarketPrices referencePrices={referencePrices} dollarHistory={dollarHistory} />
            <Section
              title={t('hedge.open.title')}
              actionLabel={t('hedge.history.title')}
              onAction={() => navigation.navigate('HedgeHistory')}
            >
              <OpenHedges hedges={openHedges} updatedAt={overviewQuery.updatedAt} />
            </Section>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function ReceivableNotice({ receivableCents }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Notice
      tone="error"
      title={t('hedge.receivable.title', { amount: formatCents(receivableCents) })}
      message={t('hedge.receivable.message')}
      action={{ label: t('refusalActions.insufficient_balance'), onPress: () => openLink('receive') }}
    />
  );
}

function OpenHedges({ hedges, updatedAt }) {
  const { t } = useTranslation();
  if (hedges.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon="lock-closed-outline"
          title={t('hedge.open.emptyTitle')}
          message={t('hedge.open.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <ListCard>
      {hedges.map((hedge) => (
        <HedgeRow key={hedge.id} hedge={hedge} updatedAt={updatedAt} />
      ))}
    </ListCard>
  );
}
