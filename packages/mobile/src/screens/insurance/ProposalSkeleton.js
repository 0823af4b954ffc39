import { ListSkeleton, SummarySkeleton } from '../../components/Skeleton';
import { sizes } from '../../constants/theme';

/** Placeholders for a `ProposalCard` and the list under it. */
export function ProposalSkeleton() {
  return (
    <>
      <SummarySkeleton contentHeight={sizes.button} />
      <ListSkeleton />
    </>
  );
}
