import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listRisks, listTermRows } from './contractTerms';
import { formatSummary } from './formatHedge';
import { cacheHedge } from './hedgeCache';
import { QuoteCard } from './QuoteCard';
import { ScenarioList } from './ScenarioList';
import { ConfirmAction } from '../../components/ConfirmAction';
import { DocumentSections } from '../../components/DocumentSections';
import { Checkbox } from '../../components/form/Checkbox';
import { Screen } from '../../components/Screen';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { buildQuoteAcceptance } from '../../services/api/hedges';
import { showToast } from '../../stores/toastStore';

/** The quote comes from the route, so a newer one can never replace it while the customer signs. */
export function HedgeQuoteReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { hedge } = route.params;
  const [isRiskAcknowledged, setIsRiskAcknowledged] = useState(false);

  const mutation = useConfirmedMutation({
    request: buildQuoteAcceptance(hedge.quote.id, isRiskAcknowledged),
    summary: { title: formatSummary(hedge), recipientKey: hedge.id },
    onSuccess(contract) {
      cacheHedge(contract);
      showToast(t('hedge.quoteReview.accepted'));
      navigation.popTo('HedgeDetail', { hedgeId: hedge.id });
    },
  });
  const backAction = { label: t('hedge.quoteReview.backToRequest'), onPress: navigation.goBack };

  const footer = (
    <>
      <Checkbox
        label={t('hedge.quoteReview.acknowledgement')}
        isChecked={isRiskAcknowledged}
        onChange={setIsRiskAcknowledged}
      />
      <ConfirmAction
        mutation={mutation}
        disabled={!isRiskAcknowledged}
        refusalActions={{ quote_expired: backAction, quote_replaced: backAction, hedge_cancelled: backAction }}
      />
    </>
  );

  return (
    <Screen title={t('hedge.quoteReview.title')} footer={footer}>
      <QuoteCard hedge={hedge} />
      <DocumentSections sections={[{ title: t('hedge.risks.title'), paragraphs: listRisks(hedge) }]} />
      <ScenarioList hedge={hedge} />
      <DocumentSections sections={[{ title: t('hedge.terms.title'), rows: listTermRows(hedge) }]} />
    </Screen>
  );
}
