import { useTranslation } from 'react-i18next';

import { ChartHeadline } from './ChartHeadline';
import { formatReturnPct, formatUnitPrice, translateForProduct } from './describeProduct';
import { HistoryChart } from './HistoryChart';
import { LargeFigure } from '../../components/Amount';
import { formatDate } from '../../utils/dates';
import { formatPct, getSeparators } from '../../utils/formatNumber';

/** A product's yield or last price, or its price on the date under the finger. */
export function PriceChart({ product, history }) {
  const { t } = useTranslation();
  const { cdiPct, yearReturnPct } = product;
  const returnProps = yearReturnPct
    ? {
        change: { value: yearReturnPct, text: formatReturnPct(yearReturnPct) },
        caption: t('product.inTwelveMonths'),
      }
    : { caption: t('product.noYearReturn') };

  function renderHeadline(selectedPoint) {
    if (selectedPoint) {
      return (
        <ChartHeadline
          label={translateForProduct(product, 'product.unitPrice')}
          caption={t('investment.onDate', { date: formatDate(selectedPoint.date) })}
        >
          <LargePrice product={product} unitPrice={selectedPoint.value} />
        </ChartHeadline>
      );
    }
    return cdiPct ? (
      <ChartHeadline label={t('investment.yield')} {...returnProps}>
        <LargeFigure value={formatPct(cdiPct)} suffix={` ${t('product.ofCdi')}`} />
      </ChartHeadline>
    ) : (
      <ChartHeadline
        label={t('product.priceAt', { time: formatDate(product.pricedAt, 'dayMonthTime') })}
        {...returnProps}
      >
        <LargePrice product={product} unitPrice={product.unitPrice} />
      </ChartHeadline>
    );
  }

  return <HistoryChart history={history} renderHeadline={renderHeadline} />;
}

function LargePrice({ product, unitPrice }) {
  const { currency } = getSeparators();
  return <LargeFigure prefix={currency} value={formatUnitPrice(product, unitPrice).slice(currency.length)} />;
}
