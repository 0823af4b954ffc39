import { useTranslation } from 'react-i18next';

import { ClaimList } from './ClaimList';
import { PolicyPeriod } from './PolicyPeriod';
import { PolicyActions, QuoteAction, WithdrawalAction } from './ProposalActions';
import { ProposalCard } from './ProposalCard';
import { ProposalNotice } from './ProposalNotice';
import { useProposalQuery } from './proposalQueries';
import { ProposalSkeleton } from './ProposalSkeleton';
import { ProposalTimeline } from './ProposalTimeline';
import { QuoteTerms } from './QuoteTerms';
import { ListCard } from '../../components/Card';
import { DocumentSections } from '../../components/DocumentSections';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { useOpenLink } from '../../hooks/useOpenLink';

const FOOTERS_BY_STATUS = { quoted: QuoteAction, issued: PolicyActions };

/** A proposal at any stage; once issued, the policy. */
export function ProposalScreen({ route }) {
  const { t } = useTranslation();
  const proposalQuery = useProposalQuery(route.params.proposalId);
  const proposal = proposalQuery.data;
  const Footer = FOOTERS_BY_STATUS[proposal?.status];

  return (
    // A new status starts at the top, where its notice is.
    <Screen
      key={proposal?.status}
      title={t(proposal?.policy ? 'insurance.policy.title' : 'insurance.proposalTitle')}
      footer={Footer && <Footer proposal={proposal} />}
      onRefresh={proposalQuery.refetch}
    >
      <QueryBoundary query={proposalQuery} skeleton={<ProposalSkeleton />}>
        {() => <ProposalDetails proposal={proposal} />}
      </QueryBoundary>
    </Screen>
  );
}

function ProposalDetails({ proposal }) {
  const { t } = useTranslation();
  const { status, quote, policy, fieldRows } = proposal;
  // The terms come first when the customer has to decide on them or rely on them.
  const areTermsFirst = status === 'quoted' || status === 'issued';

  return (
    <>
      <ProposalCard proposal={proposal}>{policy && <PolicyPeriod proposal={proposal} />}</ProposalCard>
      <ProposalNotice proposal={proposal} />
      {policy?.claims.length > 0 && <ClaimList proposal={proposal} />}
      {!areTermsFirst && <ProposalProgress proposal={proposal} />}
      {quote && <QuoteTerms proposal={proposal} />}
      <DocumentSections sections={[{ title: t('insurance.subject'), rows: fieldRows }]} />
      {areTermsFirst && <ProposalProgress proposal={proposal} />}
      {(status === 'submitted' || status === 'quoted') && <WithdrawalAction proposal={proposal} />}
    </>
  );
}

function ProposalProgress({ proposal }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <>
      <ProposalTimeline proposal={proposal} />
      {proposal.transactionId && (
        <ListCard>
          <ListRow
            icon="receipt-outline"
            title={t('insurance.premiumReceipt')}
            onPress={() => openLink(`transactions/${proposal.transactionId}`)}
          />
        </ListCard>
      )}
    </>
  );
}
