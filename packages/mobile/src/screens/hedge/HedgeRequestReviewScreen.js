import { useTranslation } from 'react-i18next';

import { listRequestRows } from './contractTerms';
import { formatHeading, formatSummary } from './formatHedge';
import { HeadlineCard } from './HeadlineCard';
import { cacheHedge } from './hedgeCache';
import { DocumentSections } from '../../components/DocumentSections';
import { KeyFigures } from '../../components/KeyFigures';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SubmitAction } from '../../components/SubmitAction';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useIdempotentWrite } from '../../hooks/useIdempotentWrite';
import { finishFlow } from '../../navigation/actions';
import { createHedge } from '../../services/api/hedges';
import { getDeviceAdapters } from '../../services/deviceAdapters';
import { formatCents } from '../../utils/formatNumber';

export function HedgeRequestReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { input, preview } = route.params;
  const createHedgeOnce = useIdempotentWrite(createHedge);

  const submit = useAction(async () => {
    const hedge = await createHedgeOnce(input);
    getDeviceAdapters().haptics.signalSuccess();
    cacheHedge(hedge);
    finishFlow(navigation, 'HedgeDetail', { hedgeId: hedge.id });
  });

  return (
    <Screen
      title={t('hedge.requestReview.title')}
      footer={<SubmitAction action={submit} label={t('hedge.requestReview.submit')} />}
    >
      <HeadlineCard label={formatHeading(preview)}>
        <Text variant="title">{formatSummary(preview)}</Text>
        {preview.referenceValueCents > 0 && (
          <KeyFigures
            figures={[
              { label: t('hedge.requestReview.referenceValue'), value: formatCents(preview.referenceValueCents) },
            ]}
          />
        )}
      </HeadlineCard>
      <DocumentSections sections={[{ rows: listRequestRows(preview) }]} />
      <Notice message={t('hedge.requestReview.noCommitment')} />
    </Screen>
  );
}
