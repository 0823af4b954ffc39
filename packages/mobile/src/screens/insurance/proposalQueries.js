import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useIdempotentWrite } from '../../hooks/useIdempotentWrite';
import { getInsuranceOverview, getProposal } from '../../services/api/insurance';
import { setQueryData } from '../../stores/queryCacheStore';

function getProposalKey(proposalId) {
  return `insurance/proposals/${proposalId}`;
}

export function cacheProposal(proposal) {
  setQueryData(getProposalKey(proposal.id), proposal);
}

export function useOverviewQuery(options) {
  return useCachedQuery('insurance', getInsuranceOverview, options);
}

/** Polls one proposal. The overview's copy serves while it is newer, so a policy opens offline unvisited. */
export function useProposalQuery(proposalId) {
  const query = useCachedQuery(getProposalKey(proposalId), () => getProposal(proposalId), { isPolling: true });
  const { data: overview, updatedAt } = useOverviewQuery({ isEnabled: false });
  const overviewCopy = overview && [...overview.proposals, ...overview.policies].find(({ id }) => id === proposalId);
  const isOverviewNewer = overviewCopy && (!query.data || updatedAt > query.updatedAt);
  return isOverviewNewer ? { ...query, data: overviewCopy, updatedAt } : query;
}

/** A `useIdempotentWrite` that caches the proposal in its response. */
export function useProposalWrite(sendWrite) {
  const writeOnce = useIdempotentWrite(sendWrite);
  return async function writeProposal(values) {
    const proposal = await writeOnce(values);
    cacheProposal(proposal);
    return proposal;
  };
}
