import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useOpenLink } from '../../hooks/useOpenLink';

/** Opens what a transaction belongs to, such as its quota or its scheduled wire. */
export function SourceLink({ kind, link }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <ListCard>
      <ListRow icon="open-outline" title={t('receipt.openSource', { context: kind })} onPress={() => openLink(link)} />
    </ListCard>
  );
}
