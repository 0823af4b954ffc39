import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getStage } from './describeProposal';
import { Notice } from '../../components/Notice';
import { useOpenLink } from '../../hooks/useOpenLink';
import { formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/formatNumber';

/** Says what a proposal's stage means for the customer, and what comes next. */
export function ProposalNotice({ proposal }) {
  const { t } = useTranslation();
  if (proposal.policy?.isRenewalDue) {
    return <RenewalNotice proposal={proposal} />;
  }

  switch (getStage(proposal)) {
    case 'submitted':
      return (
        <Notice tone="success" title={t('insurance.notice.submittedTitle')} message={t('insurance.notice.submitted')} />
      );
    case 'quoted':
      return (
        <Notice
          icon="time-outline"
          message={t('insurance.notice.quoted', { date: formatDate(proposal.quote.validUntil) })}
        />
      );
    case 'quoteExpired':
      return (
        <Notice
          tone="warning"
          message={t('insurance.notice.quoteExpired', { date: formatDate(proposal.quote.validUntil) })}
        />
      );
    case 'accepted':
      return (
        <Notice tone="success" title={t('insurance.notice.acceptedTitle')} message={t('insurance.notice.accepted')} />
      );
    case 'declined':
      return <DeclineNotice proposal={proposal} />;
    default:
      return null;
  }
}

function RenewalNotice({ proposal: { id, type, fields } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = () => navigation.navigate('InsuranceForm', { type, fields, renewedProposalId: id });
  return (
    <Notice
      tone="warning"
      icon="refresh"
      message={t('insurance.notice.renewal')}
      action={{ label: t('insurance.policy.renew'), onPress: openForm }}
    />
  );
}

function DeclineNotice({ proposal: { declineReason, acceptedAt, premiumCents } }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <>
      <Notice
        tone="error"
        title={t('insurance.notice.declinedTitle')}
        message={declineReason}
        action={{ label: t('insurance.contactSupport'), onPress: () => openLink('support') }}
      />
      {acceptedAt && (
        <Notice
          icon="arrow-undo-outline"
          message={t('insurance.notice.refunded', { amount: formatCents(premiumCents) })}
        />
      )}
    </>
  );
}
