import { useIsNarrowScreen } from './useIsNarrowScreen';
import { Amount } from '../../components/Amount';
import { ListRow } from '../../components/ListRow';

/** A `ListRow` that ends in an amount, with `children` under it. A narrow screen has no room for its icon. */
export function AmountRow({ icon, amountCents, children, ...rowProps }) {
  const isNarrowScreen = useIsNarrowScreen();
  const trailing = (
    <>
      <Amount cents={amountCents} />
      {children}
    </>
  );
  return <ListRow icon={isNarrowScreen ? undefined : icon} trailing={trailing} {...rowProps} />;
}
