import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { buildPolicyDocument } from './buildPolicyDocument';
import { useProposalWrite } from './proposalQueries';
import { Button } from '../../components/Button';
import { DestructiveAction } from '../../components/DestructiveAction';
import { SharePdfActions } from '../../components/SharePdfActions';
import { SubmitAction } from '../../components/SubmitAction';
import { useAction } from '../../hooks/useAction';
import { useCustomer } from '../../hooks/useCustomer';
import { resubmitProposal, withdrawProposal } from '../../services/api/insurance';

export function QuoteAction({ proposal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendResubmission = useProposalWrite(resubmitProposal);
  const resubmit = useAction(() => sendResubmission(proposal.id));

  if (proposal.quote.isExpired) {
    return <SubmitAction action={resubmit} icon="refresh" label={t('insurance.quote.requestAgain')} />;
  }
  return (
    <Button
      requiresConnection
      label={t('insurance.quote.accept')}
      onPress={() => navigation.navigate('InsuranceQuoteReview', { proposal })}
    />
  );
}

export function PolicyActions({ proposal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const customer = useCustomer();

  return (
    <SharePdfActions document={buildPolicyDocument(proposal, customer)}>
      {proposal.policy.status !== 'upcoming' && (
        <Button
          requiresConnection
          label={t('insurance.claim.report')}
          onPress={() => navigation.navigate('InsuranceClaimForm', { proposal })}
        />
      )}
    </SharePdfActions>
  );
}

export function WithdrawalAction({ proposal }) {
  const { t } = useTranslation();
  const sendWithdrawal = useProposalWrite(withdrawProposal);
  return (
    <DestructiveAction
      label={t('insurance.withdrawal.action')}
      title={t('insurance.withdrawal.title')}
      message={t('insurance.withdrawal.message')}
      onConfirm={() => sendWithdrawal(proposal.id)}
    />
  );
}
