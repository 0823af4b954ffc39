import { useTranslation } from 'react-i18next';

import { listTermRows } from './describeProposal';
import { ProposalHeading } from './ProposalHeading';
import { cacheProposal } from './proposalQueries';
import { ListCard } from '../../components/Card';
import { DocumentSections } from '../../components/DocumentSections';
import { Notice } from '../../components/Notice';
import { ReviewLayout } from '../../components/ReviewLayout';
import { useBalanceHint } from '../../hooks/useBalanceHint';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { buildAcceptanceRequest } from '../../services/api/insurance';

/** Shows the quote as it was when opened. The server refuses it if it has since changed or expired. */
export function QuoteReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { proposal } = route.params;
  const balanceHint = useBalanceHint();
  const returnToProposal = () => navigation.popTo('InsuranceProposal', { proposalId: proposal.id });
  const staleQuoteAction = { label: t('insurance.review.backToProposal'), onPress: returnToProposal };

  const mutation = useConfirmedMutation({
    request: buildAcceptanceRequest(proposal),
    summary: { title: t('insurance.review.summary', { title: proposal.title }), amountCents: proposal.premiumCents },
    onSuccess(acceptedProposal) {
      cacheProposal(acceptedProposal);
      returnToProposal();
    },
  });

  return (
    <ReviewLayout
      title={t('insurance.review.title')}
      amountLabel={t('insurance.review.amountLabel')}
      amountCents={proposal.premiumCents}
      mutation={mutation}
      refusalActions={{
        insurance_quote_expired: staleQuoteAction,
        insurance_quote_replaced: staleQuoteAction,
        insurance_status_conflict: staleQuoteAction,
      }}
    >
      <ListCard>
        <ProposalHeading proposal={proposal} trailing={null} />
      </ListCard>
      <DocumentSections sections={[{ rows: listTermRows(proposal.quote) }]} />
      <Notice message={t('insurance.review.notice')} footnote={balanceHint} />
    </ReviewLayout>
  );
}
