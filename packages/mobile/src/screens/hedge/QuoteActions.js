import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelButton } from './CancelButton';
import { cacheHedge } from './hedgeCache';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { SubmitAction } from '../../components/SubmitAction';
import { useAction } from '../../hooks/useAction';
import { useIdempotentWrite } from '../../hooks/useIdempotentWrite';
import { getHedge, requoteHedge } from '../../services/api/hedges';
import { showToast } from '../../stores/toastStore';

/** Accepts, declines or renews a quote. Accept stays enabled after expiry, which only the server decides. */
export function QuoteActions({ hedge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [expiredQuoteId, setExpiredQuoteId] = useState(null);
  const requoteHedgeOnce = useIdempotentWrite(requoteHedge);
  const requote = useAction(async () => cacheHedge(await requoteHedgeOnce(hedge.id)));
  const isExpired = hedge.status === 'expired';

  const openReview = useAction(async () => {
    const latest = await getHedge(hedge.id);
    cacheHedge(latest);
    if (latest.status === 'expired') {
      setExpiredQuoteId(latest.quote.id);
    } else if (latest.status === 'quoted' && latest.quote.id === hedge.quote.id) {
      navigation.navigate('HedgeQuoteReview', { hedge: latest });
    } else {
      showToast(t('hedge.quote.changed'));
    }
  });

  return (
    <>
      {expiredQuoteId === hedge.quote.id && <Notice tone="error" message={t('hedge.quote.expired')} />}
      <ErrorNotice error={openReview.error} />
      {isExpired && <SubmitAction action={requote} icon="refresh" label={t('hedge.quote.requote')} />}
      <ButtonRow>
        <CancelButton hedgeId={hedge.id} label={t('hedge.quote.decline')} />
        <Button
          requiresConnection
          variant={isExpired ? 'secondary' : 'primary'}
          label={t('hedge.quote.accept')}
          isLoading={openReview.isRunning}
          onPress={openReview.run}
        />
      </ButtonRow>
    </>
  );
}
