import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useOpenLink } from '../../hooks/useOpenLink';

/** Opens what a transaction belongs to, such as its quota or its scheduled wire. */
export function SourceLink({ transaction: { kind, status, details } }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  // A wire keeps its link after it leaves the list of scheduled wires.
  const isLinkStale = kind === 'ted_out' && status !== 'pending';
  if (!details.link || isLinkStale) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="open-outline"
        title={t('receipt.openSource', { context: kind })}
        onPress={() => openLink(details.link)}
      />
    </ListCard>
  );
}
