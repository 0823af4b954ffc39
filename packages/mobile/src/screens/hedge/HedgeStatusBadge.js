import { useTranslation } from 'react-i18next';

import { QuoteCountdownBadge } from './QuoteCountdown';
import { Badge } from '../../components/Badge';

const STATUS_COLORS = {
  requested: 'accentText',
  accepted: 'positive',
  expired: 'textSecondary',
  settled: 'textSecondary',
  cancelled: 'negative',
};

export function HedgeStatusBadge({ hedge, isCompact = false }) {
  const { t } = useTranslation();
  if (hedge.status === 'quoted') {
    return <QuoteCountdownBadge quote={hedge.quote} isCompact={isCompact} />;
  }
  return <Badge label={t(`hedge.status.${hedge.status}`)} color={STATUS_COLORS[hedge.status]} />;
}
