import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOpenLink } from '../../hooks/useOpenLink';
import { previewForecast } from '../../services/api/forecast';
import { formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/formatNumber';

/**
 * Warns on a review that the projected balance would be negative with a new quota (`groupId`), or
 * with `debitCents` locked until `untilDate`. It is only advice, so a failed request shows nothing.
 */
export function ForecastWarning({ groupId, debitCents, untilDate }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const params = { groupId, debitCents, untilDate };
  const previewQuery = useCachedQuery(`forecast/preview/${JSON.stringify(params)}`, () => previewForecast(params));
  const period = previewQuery.data?.negativePeriod;
  if (!period) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('forecast.warning.title')}
      message={t(groupId ? 'forecast.warning.quota' : 'forecast.warning.investment', {
        date: formatDate(period.startDate),
        amount: formatCents(period.lowestBalanceCents),
      })}
      action={{ label: t('forecast.warning.open'), onPress: () => openLink('forecast') }}
    />
  );
}
