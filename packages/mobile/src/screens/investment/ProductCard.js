import { describeTerms, getProductRowProps } from './describeProduct';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

/** The product that a position or an order is about. */
export function ProductCard({ product, onPress }) {
  return (
    <ListCard>
      <ListRow {...getProductRowProps(product)} subtitle={describeTerms(product)} onPress={onPress} />
    </ListCard>
  );
}
