import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useOpenLink } from '../../hooks/useOpenLink';

/** Home's entry to the forecast. It sends no request, since Home polls. */
export function ForecastLink() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <ListCard>
      <ListRow
        icon="pulse-outline"
        iconColor="chartPrimary"
        title={t('forecast.title')}
        subtitle={t('forecast.linkHint')}
        onPress={() => openLink('forecast')}
      />
    </ListCard>
  );
}
