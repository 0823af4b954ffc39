import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cacheOrder } from './cacheOrder';
import { buildExecutionSection, describeOperation } from './describeOrder';
import { translateForProduct } from './describeProduct';
import { ProductCard } from './ProductCard';
import { SuitabilityWarning } from './SuitabilityWarning';
import { DocumentSections } from '../../components/DocumentSections';
import { Checkbox } from '../../components/form/Checkbox';
import { Notice } from '../../components/Notice';
import { ReviewLayout } from '../../components/ReviewLayout';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { finishFlow } from '../../navigation/actions';
import { buildOrderRequest } from '../../services/api/investments';
import { formatDate } from '../../utils/dates';
import { ForecastWarning } from '../forecast/ForecastWarning';

export function OrderReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { orderRequest, preview } = route.params;
  const { product, side, amountCents, execution } = preview;
  const [requiresAcknowledgement, setRequiresAcknowledgement] = useState(preview.requiresAcknowledgement);
  const [isRiskAcknowledged, setIsRiskAcknowledged] = useState(false);

  const mutation = useConfirmedMutation({
    request: buildOrderRequest({ ...orderRequest, riskAcknowledged: isRiskAcknowledged }),
    summary: { title: `${describeOperation(preview)} · ${product.name}`, amountCents, recipientKey: product.id },
    onSuccess: (order) => finishFlow(navigation, 'Order', cacheOrder(order)),
    // The product's risk or the profile can change after the preview.
    onRefusal: (error) => error.code === 'risk_acknowledgement_required' && setRequiresAcknowledgement(true),
  });

  return (
    <ReviewLayout
      title={t('order.reviewTitle')}
      amountLabel={translateForProduct(product, `order.reviewLabel.${side}`)}
      amountCents={amountCents}
      mutation={mutation}
      isConfirmDisabled={requiresAcknowledgement && !isRiskAcknowledged}
    >
      {preview.requiresAcknowledgement && (
        <SuitabilityWarning product={product} investorProfile={preview.investorProfile} />
      )}
      {requiresAcknowledgement && (
        <Checkbox label={t('order.acknowledgeRisk')} isChecked={isRiskAcknowledged} onChange={setIsRiskAcknowledged} />
      )}
      {execution.releaseDate && (
        <Notice
          icon="lock-closed-outline"
          message={t('order.lockNotice', { date: formatDate(execution.releaseDate) })}
        />
      )}
      {execution.releaseDate && <ForecastWarning debitCents={amountCents} untilDate={execution.releaseDate} />}
      <ProductCard product={product} />
      <DocumentSections sections={[buildExecutionSection(preview)]} />
      {execution.isEstimate && <Notice message={t('order.estimateNotice')} />}
      {side === 'sell' && product.taxation === 'self_assessed' && (
        <Notice message={t('investment.taxation.self_assessed.message')} />
      )}
    </ReviewLayout>
  );
}
