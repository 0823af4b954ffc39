import { useTranslation } from 'react-i18next';

import { GroupSummary } from './GroupSummary';
import { InstalmentSplitCard } from './InstalmentSplitCard';
import { Button } from '../../../components/Button';
import { ListCard, SummaryCard } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { ListRow } from '../../../components/ListRow';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { getGroup } from '../../../services/api/consortiums';
import { formatDate } from '../../../utils/dates';
import { formatCents, formatPct } from '../../../utils/formatNumber';
import { WinningBidsCard } from '../bids/WinningBidsCard';
import { DetailSkeleton } from '../skeletons';

const EXPLANATION_ICONS = { pay: 'people-outline', draw: 'ticket-outline', bid: 'gavel', buy: 'ribbon-outline' };

export function GroupDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const groupQuery = useCachedQuery(`groups/${groupId}`, () => getGroup(groupId));

  const footer = groupQuery.data && (
    <Button
      requiresConnection
      label={t('groups.join')}
      disabled={groupQuery.data.group.slotsOpen === 0}
      onPress={() => navigation.navigate('JoinReview', { detail: groupQuery.data })}
    />
  );

  return (
    <Screen title={t('groups.detailTitle')} footer={footer} onRefresh={groupQuery.refetch}>
      <QueryBoundary query={groupQuery} skeleton={<DetailSkeleton />}>
        {(detail) => <GroupDetail {...detail} />}
      </QueryBoundary>
    </Screen>
  );
}

function GroupDetail({ group, instalmentSplit, totalCents, costPct, draws }) {
  const { t } = useTranslation();
  return (
    <>
      <SummaryCard>
        <GroupSummary group={group} />
      </SummaryCard>
      <InstalmentSplitCard group={group} split={instalmentSplit} />
      <ListCard>
        <DetailRow label={t('groups.total')} value={formatCents(totalCents)} isEmphasized />
        <DetailRow label={t('groups.cost')} value={t('groups.costValue', { pct: formatPct(costPct) })} />
        <DetailRow label={t('draws.next')} value={formatDate(group.nextDrawAt)} />
      </ListCard>
      <WinningBidsCard draws={draws} />
      <Section title={t('groups.explanationTitle')}>
        <ListCard>
          {Object.entries(EXPLANATION_ICONS).map(([step, icon]) => (
            <ListRow
              key={step}
              icon={icon}
              title={t(`groups.explanation.${step}.title`)}
              subtitle={t(`groups.explanation.${step}.text`)}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
