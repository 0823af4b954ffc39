import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TYPE_COLORS } from './describeProduct';
import { ProductOffer } from './ProductOffer';
import { Chips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { Checkbox } from '../../components/form/Checkbox';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { listProducts } from '../../services/api/investments';

const PRODUCT_TYPES = Object.keys(TYPE_COLORS);
const NO_FILTERS = { type: 'all', isSuitableOnly: false };

function matchesFilters(product, { type, isSuitableOnly }) {
  return (type === 'all' || product.type === type) && !(isSuitableOnly && product.exceedsProfile);
}

export function ProductListScreen({ navigation }) {
  const { t } = useTranslation();
  const catalogueQuery = useCachedQuery('products', listProducts);
  return (
    <Screen title={t('product.listTitle')} onRefresh={catalogueQuery.refetch}>
      <QueryBoundary
        query={catalogueQuery}
        isEmpty={({ products }) => products.length === 0}
        emptyState={
          <EmptyState icon="trending-up-outline" title={t('product.emptyTitle')} message={t('product.emptyMessage')} />
        }
      >
        {(catalogue) => <Catalogue catalogue={catalogue} navigation={navigation} />}
      </QueryBoundary>
    </Screen>
  );
}

function Catalogue({ catalogue: { products, investorProfile }, navigation }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const typeOptions = ['all', ...PRODUCT_TYPES].map((type) => ({ value: type, label: t(`investment.types.${type}`) }));
  const groups = PRODUCT_TYPES.map((type) => ({
    type,
    products: products.filter((product) => product.type === type && matchesFilters(product, filters)),
  })).filter((group) => group.products.length > 0);

  return (
    <>
      <Column gap="sm">
        <Chips options={typeOptions} value={filters.type} onChange={(type) => setFilters({ ...filters, type })} />
        {investorProfile && (
          <Checkbox
            label={t('product.suitableOnly')}
            isChecked={filters.isSuitableOnly}
            onChange={(isSuitableOnly) => setFilters({ ...filters, isSuitableOnly })}
          />
        )}
      </Column>
      {!investorProfile && (
        <Notice
          message={t('product.profileMissing')}
          action={{ label: t('investorProfile.start'), onPress: () => navigation.navigate('InvestorQuestionnaire') }}
        />
      )}
      {groups.map((group) => (
        <Section key={group.type} title={t(`investment.types.${group.type}`)}>
          {group.products.map((product) => (
            <ProductOffer
              key={product.id}
              product={product}
              onPress={() => navigation.navigate('Product', { productId: product.id })}
            />
          ))}
        </Section>
      ))}
      {groups.length === 0 && (
        <EmptyState
          isCompact
          icon="funnel-outline"
          title={t('product.noMatchTitle')}
          message={t('product.noMatchMessage')}
          action={{ label: t('product.clearFilters'), onPress: () => setFilters(NO_FILTERS) }}
        />
      )}
    </>
  );
}
