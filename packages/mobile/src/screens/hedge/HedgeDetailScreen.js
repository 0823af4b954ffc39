import { useTranslation } from 'react-i18next';

import { CancelButton } from './CancelButton';
import { ComparisonChart } from './ComparisonChart';
import { ContractActions } from './ContractActions';
import { ContractResult } from './ContractResult';
import { listTermRows } from './contractTerms';
import { formatHeading, formatSummary } from './formatHedge';
import { HeadlineCard } from './HeadlineCard';
import { getHedgeQueryKey } from './hedgeCache';
import { HedgeStatusBadge } from './HedgeStatusBadge';
import { listTimelineSteps } from './listTimelineSteps';
import { QuoteActions } from './QuoteActions';
import { QuoteCard } from './QuoteCard';
import { ScenarioList } from './ScenarioList';
import { Card } from '../../components/Card';
import { DocumentSections } from '../../components/DocumentSections';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SummarySkeleton } from '../../components/Skeleton';
import { StatusTimeline } from '../../components/StatusTimeline';
import { Text } from '../../components/Text';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOpenLink } from '../../hooks/useOpenLink';
import { getHedge } from '../../services/api/hedges';
import { formatDate, getToday } from '../../utils/dates';

const QUOTE_LAYOUT = { titleKey: 'hedge.detail.quoteTitle', Summary: QuoteSummary, Actions: QuoteActions };
const CONTRACT_LAYOUT = { titleKey: 'hedge.detail.contractTitle', Summary: ContractSummary, Actions: ContractActions };
const LAYOUTS_BY_STATUS = {
  requested: { titleKey: 'hedge.detail.requestTitle', Summary: RequestSummary, Actions: RequestActions },
  cancelled: { titleKey: 'hedge.detail.requestTitle', Summary: RequestSummary },
  quoted: QUOTE_LAYOUT,
  expired: QUOTE_LAYOUT,
  accepted: CONTRACT_LAYOUT,
  settled: CONTRACT_LAYOUT,
};

export function HedgeDetailScreen({ route }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { hedgeId, initialEntry } = route.params;
  const cachedQuery = useCachedQuery(getHedgeQueryKey(hedgeId), () => getHedge(hedgeId), { isPolling: true });
  const hedgeQuery = cachedQuery.data ? cachedQuery : { ...cachedQuery, ...initialEntry };
  const { titleKey = 'hedge.title', Summary, Actions } = LAYOUTS_BY_STATUS[hedgeQuery.data?.status] ?? {};

  return (
    // The key returns the scroll position to the top when the layout changes.
    <Screen
      key={titleKey}
      title={t(titleKey)}
      actions={
        <IconButton
          icon="chatbubbles-outline"
          label={t('hedge.detail.contactAdvisor')}
          onPress={() => openLink('support')}
        />
      }
      footer={Actions && <Actions hedge={hedgeQuery.data} />}
      onRefresh={hedgeQuery.refetch}
    >
      <QueryBoundary query={hedgeQuery} skeleton={<SummarySkeleton contentHeight={60} />}>
        {(hedge) => (
          <>
            <Summary hedge={hedge} />
            <Section title={t('hedge.timeline.title')}>
              <Card>
                <StatusTimeline steps={listTimelineSteps(hedge)} />
              </Card>
            </Section>
            <DocumentSections sections={[{ title: t('hedge.terms.title'), rows: listTermRows(hedge) }]} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function RequestSummary({ hedge }) {
  const { t } = useTranslation();
  return (
    <>
      <HeadlineCard label={formatHeading(hedge)} badge={<HedgeStatusBadge hedge={hedge} />}>
        <Text variant="title">{formatSummary(hedge)}</Text>
        {hedge.status === 'requested' && <Text color="textSecondary">{t('hedge.detail.waiting')}</Text>}
      </HeadlineCard>
      {hedge.declineReason && (
        <Notice tone="warning" title={t('hedge.detail.declineReason')} message={hedge.declineReason} />
      )}
    </>
  );
}

function RequestActions({ hedge }) {
  const { t } = useTranslation();
  return <CancelButton hedgeId={hedge.id} label={t('hedge.cancel.button')} />;
}

function QuoteSummary({ hedge }) {
  return (
    <>
      <QuoteCard hedge={hedge} />
      <ComparisonChart hedge={hedge} />
      <ScenarioList hedge={hedge} />
    </>
  );
}

function ContractSummary({ hedge }) {
  const { t } = useTranslation();
  const isAwaitingFixing = hedge.status === 'accepted' && hedge.maturity <= getToday();
  return (
    <>
      {isAwaitingFixing && (
        <Notice
          icon="time-outline"
          message={t('hedge.detail.awaitingFixing', { date: formatDate(hedge.fixingDate) })}
        />
      )}
      {hedge.result ? <ContractResult hedge={hedge} /> : <RequestSummary hedge={hedge} />}
    </>
  );
}
