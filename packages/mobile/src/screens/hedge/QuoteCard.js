import { useTranslation } from 'react-i18next';

import { formatHeading, formatQuantity, formatSwapRate, formatSymbolPrice } from './formatHedge';
import { HeadlineCard } from './HeadlineCard';
import { HedgeStatusBadge } from './HedgeStatusBadge';
import { QuoteCountdownBar } from './QuoteCountdown';
import { SYMBOLS } from './symbols';
import { LargeFigure } from '../../components/Amount';
import { KeyFigures } from '../../components/KeyFigures';
import { Text } from '../../components/Text';
import { formatCents, formatDecimal, getSeparators } from '../../utils/formatNumber';

/** The offered price, the time left and what it locks. */
export function QuoteCard({ hedge }) {
  const { t } = useTranslation();
  const { quote, underlying, unit, direction } = hedge;
  return (
    <HeadlineCard label={formatHeading(hedge)} badge={<HedgeStatusBadge hedge={hedge} />}>
      <LargeFigure
        prefix={getSeparators().currency}
        value={formatDecimal(quote.lockedPrice, { minDecimals: SYMBOLS[underlying].decimalCount })}
        suffix={` ${t(`hedge.quote.perUnit.${unit}`)}`}
        color={hedge.status === 'expired' ? 'textSecondary' : 'text'}
      />
      {hedge.kind === 'swap' && (
        <Text variant="caption" color="textSecondary">
          {t('hedge.quote.swapBasis', {
            initialPtax: formatSymbolPrice(underlying, quote.initialPtax),
            rate: formatSwapRate(quote),
          })}
        </Text>
      )}
      {hedge.status === 'quoted' && <QuoteCountdownBar quote={quote} />}
      <KeyFigures
        figures={[
          { label: t(`hedge.terms.${direction}`), value: formatQuantity(hedge) },
          { label: t(`hedge.quote.lockedValue.${direction}`), value: formatCents(quote.lockedValueCents) },
        ]}
      />
    </HeadlineCard>
  );
}
