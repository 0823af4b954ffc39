import { ListSkeleton, SummarySkeleton } from '../../components/Skeleton';

export function CardListSkeleton() {
  return (
    <>
      <SummarySkeleton contentHeight={60} />
      <SummarySkeleton contentHeight={60} />
    </>
  );
}

export function DetailSkeleton() {
  return (
    <>
      <SummarySkeleton contentHeight={60} />
      <ListSkeleton rowCount={3} />
    </>
  );
}
