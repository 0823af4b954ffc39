import { useTranslation } from 'react-i18next';

import { ChartHeadline } from './ChartHeadline';
import { formatUnitPrice, translateForProduct } from './describeProduct';
import { HistoryChart } from './HistoryChart';
import { LargeFigure } from '../../components/Amount';
import { formatDate } from '../../utils/dates';
import { formatPct } from '../../utils/formatNumber';

/** A product's yield or last price, or its price on the date under the finger. */
export function PriceChart({ product, history }) {
  const { t } = useTranslation();
  const { cdiPct, yearReturnPct } = product;
  const returnProps = yearReturnPct
    ? {
        change: { value: yearReturnPct, text: formatPct(yearReturnPct, { showPlusSign: true }) },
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
          <LargeFigure value={formatUnitPrice(product, selectedPoint.value)} />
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
        <LargeFigure value={formatUnitPrice(product, product.unitPrice)} />
      </ChartHeadline>
    );
  }

  return <HistoryChart history={history} renderHeadline={renderHeadline} />;
}
