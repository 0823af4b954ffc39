import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  describeCdiYield,
  describeRiskWith,
  formatReturnPct,
  formatUnitPrice,
  getChangeColor,
  getProductRowProps,
} from './describeProduct';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { KeyFigures } from '../../components/KeyFigures';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { spacing } from '../../constants/theme';
import { formatCents } from '../../utils/formatNumber';

function getMainFigure(product) {
  if (product.cdiPct) {
    return { label: i18next.t('investment.yield'), value: describeCdiYield(product) };
  }
  if (product.yearReturnPct) {
    return {
      label: i18next.t('product.yearReturn'),
      value: formatReturnPct(product.yearReturnPct),
      color: getChangeColor(product.yearReturnPct),
    };
  }
  return { label: i18next.t('investment.lastPrice'), value: formatUnitPrice(product, product.unitPrice) };
}

/** A product's card in the catalogue. */
export function ProductOffer({ product, onPress }) {
  const { t } = useTranslation();
  const isExempt = product.taxation === 'exempt';
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow {...getProductRowProps(product)} subtitle={describeRiskWith(product, product.liquidity)} hasChevron />
      <KeyFigures
        figures={[getMainFigure(product), { label: t('product.minimum'), value: formatCents(product.minCents) }]}
      />
      {(isExempt || product.exceedsProfile) && (
        <Row gap="sm" isWrapping style={styles.badges}>
          {isExempt && <Badge label={t('investment.taxation.exempt.title')} color="positive" />}
          {product.exceedsProfile && <Badge label={t('investment.aboveProfile')} color="warning" />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The row brings its own vertical padding.
  card: { gap: 0, paddingTop: spacing.xs },
  badges: { marginTop: spacing.md },
});
