import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cacheHedge } from './hedgeCache';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useAction } from '../../hooks/useAction';
import { useIdempotentWrite } from '../../hooks/useIdempotentWrite';
import { cancelHedge } from '../../services/api/hedges';

/** Cancels a request after asking. */
export function CancelButton({ hedgeId, label }) {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const cancelHedgeOnce = useIdempotentWrite(cancelHedge);
  const cancel = useAction(async () => cacheHedge(await cancelHedgeOnce(hedgeId)));

  return (
    <>
      <Button requiresConnection variant="secondary" label={label} onPress={() => setIsDialogVisible(true)} />
      <Dialog
        isVisible={isDialogVisible}
        title={t('hedge.cancel.title')}
        message={t('hedge.cancel.message')}
        error={cancel.error}
        action={{
          label: t('hedge.cancel.confirm'),
          variant: 'destructive',
          requiresConnection: true,
          isLoading: cancel.isRunning,
          onPress: cancel.run,
        }}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
