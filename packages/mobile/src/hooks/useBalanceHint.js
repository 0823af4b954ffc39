import { useTranslation } from 'react-i18next';

import { useHomeQuery } from './useHomeQuery';
import { usePreferencesStore } from '../stores/preferencesStore';
import { formatCents } from '../utils/formatNumber';

/** Returns "Available: R$…" for an amount field, unless the balance is unknown or hidden. */
export function useBalanceHint() {
  const { t } = useTranslation();
  const home = useHomeQuery().data;
  const isHidden = usePreferencesStore((state) => state.isBalanceHidden);
  return home && !isHidden
    ? t('common.availableBalance', { amount: formatCents(home.account.balanceCents) })
    : undefined;
}
