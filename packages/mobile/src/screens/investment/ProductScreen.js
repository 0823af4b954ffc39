import { useTranslation } from 'react-i18next';

import { translateForProduct } from './describeProduct';
import { ChartScreenSkeleton } from './HistoryChart';
import { PriceChart } from './PriceChart';
import { RiskMeter } from './RiskMeter';
import { SuitabilityWarning } from './SuitabilityWarning';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getProduct } from '../../services/api/investments';
import { formatCents } from '../../utils/formatNumber';

export function ProductScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { productId } = route.params;
  const productQuery = useCachedQuery(`products/${productId}`, () => getProduct(productId));
  const { product, investorProfile } = productQuery.data ?? {};

  function startBuy() {
    const orderParams = { side: 'buy', product };
    if (investorProfile) {
      navigation.navigate('OrderAmount', orderParams);
    } else {
      navigation.navigate('InvestorQuestionnaire', { orderParams });
    }
  }

  const footer = product?.isOpen && (
    <Button requiresConnection label={translateForProduct(product, 'order.action.buy')} onPress={startBuy} />
  );
  return (
    <Screen title={product?.name ?? t('order.product')} onRefresh={productQuery.refetch} footer={footer}>
      <QueryBoundary query={productQuery} skeleton={<ChartScreenSkeleton />}>
        {({ history }) => (
          <>
            {!product.isOpen && <Notice message={t('product.closed')} />}
            <PriceChart product={product} history={history} />
            {product.exceedsProfile && <SuitabilityWarning product={product} investorProfile={investorProfile} />}
            <Card>
              <RiskMeter
                risk={product.risk}
                title={t('product.riskTitle', { risk: product.risk })}
                message={t(`product.risks.${product.risk}`)}
              />
            </Card>
            <ProductTerms product={product} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function ProductTerms({ product }) {
  const { t } = useTranslation();
  const liquiditySentences = [
    product.lockMonths > 0 && t('product.lock', { monthCount: product.lockMonths }),
    t('product.settlement', { count: product.settlementDays }),
  ];
  return (
    <Section title={t('product.terms')}>
      <ListCard>
        <ListRow icon="cash-outline" title={formatCents(product.minCents)} subtitle={t('product.minimum')} />
        <ListRow
          icon="time-outline"
          title={product.liquidity}
          subtitle={liquiditySentences.filter(Boolean).join(' ')}
        />
        <ListRow
          icon="document-text-outline"
          title={t(`investment.taxation.${product.taxation}.title`)}
          subtitle={t(`investment.taxation.${product.taxation}.message`)}
        />
      </ListCard>
      <Text variant="caption" color="textSecondary">
        {t('product.disclaimer')}
      </Text>
    </Section>
  );
}
