import { usePreferencesStore } from '../../stores/preferencesStore';
import { formatCents } from '../../utils/formatNumber';

/** Returns a function that adds an amount to a subtitle, unless amounts are hidden or there is none. */
export function useAmountSuffix() {
  const isHidden = usePreferencesStore((state) => state.isBalanceHidden);
  return (subtitle, amountCents) => (isHidden || !amountCents ? subtitle : `${subtitle} · ${formatCents(amountCents)}`);
}
