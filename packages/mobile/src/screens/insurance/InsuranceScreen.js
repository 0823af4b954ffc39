import { useTranslation } from 'react-i18next';

import { getStage } from './describeProposal';
import { ProposalCard } from './ProposalCard';
import { ProposalList } from './ProposalList';
import { useOverviewQuery } from './proposalQueries';
import { ProposalSkeleton } from './ProposalSkeleton';
import { TypeGrid } from './TypeGrid';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';

export function InsuranceScreen({ navigation }) {
  const { t } = useTranslation();
  const overviewQuery = useOverviewQuery({ isPolling: true });
  const historyButton = (
    <IconButton
      icon="time-outline"
      label={t('insurance.history.title')}
      onPress={() => navigation.navigate('InsuranceHistory')}
    />
  );

  return (
    <Screen title={t('insurance.title')} actions={historyButton} onRefresh={overviewQuery.refetch}>
      <QueryBoundary query={overviewQuery} skeleton={<ProposalSkeleton />}>
        {(overview) => <Overview overview={overview} navigation={navigation} />}
      </QueryBoundary>
    </Screen>
  );
}

function Overview({ overview: { availableTypes, proposals, policies }, navigation }) {
  const { t } = useTranslation();
  const quotedProposals = proposals.filter((proposal) => getStage(proposal) === 'quoted');
  const otherProposals = proposals.filter((proposal) => getStage(proposal) !== 'quoted');

  return (
    <>
      {quotedProposals.length > 0 && (
        <Section title={t('insurance.waitingForYou')}>
          {quotedProposals.map((proposal) => (
            <ProposalCard key={proposal.id} proposal={proposal}>
              <Button
                label={t('insurance.viewQuote')}
                onPress={() => navigation.navigate('InsuranceProposal', { proposalId: proposal.id })}
              />
            </ProposalCard>
          ))}
        </Section>
      )}
      <Section title={t('insurance.requestQuote')}>
        <TypeGrid types={availableTypes} />
      </Section>
      {otherProposals.length > 0 && (
        <Section title={t('insurance.yourProposals')}>
          <ProposalList proposals={otherProposals} />
        </Section>
      )}
      <Section title={t('insurance.yourPolicies')}>
        {policies.length > 0 ? (
          <ProposalList proposals={policies} />
        ) : (
          <Card>
            <EmptyState
              isCompact
              icon="shield-checkmark-outline"
              title={t('insurance.noPoliciesTitle')}
              message={t('insurance.noPoliciesMessage')}
            />
          </Card>
        )}
      </Section>
    </>
  );
}
