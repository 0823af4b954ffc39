import { useNavigation } from '@react-navigation/native';

import { describePolicyPeriod } from './describeProposal';
import { ProposalHeading } from './ProposalHeading';
import { ListCard } from '../../components/Card';

/** Rows that open a proposal or a policy. A draft opens its form. */
export function ProposalList({ proposals }) {
  const navigation = useNavigation();

  function openProposal({ id, status, type, fields }) {
    if (status === 'draft') {
      navigation.navigate('InsuranceForm', { type, fields, draftId: id });
    } else {
      navigation.navigate('InsuranceProposal', { proposalId: id });
    }
  }

  return (
    <ListCard>
      {proposals.map((proposal) => (
        <ProposalHeading
          key={proposal.id}
          proposal={proposal}
          subtitle={proposal.policy ? describePolicyPeriod(proposal) : proposal.subtitle}
          onPress={() => openProposal(proposal)}
        />
      ))}
    </ListCard>
  );
}
