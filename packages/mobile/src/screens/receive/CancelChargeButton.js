import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cacheCharge } from './queries';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useAction } from '../../hooks/useAction';
import { cancelCharge } from '../../services/api/receiving';
import { invalidateQueries } from '../../stores/queryCacheStore';

export function CancelChargeButton({ chargeId }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const cancel = useAction(async () => {
    const charge = await cancelCharge(chargeId);
    setIsDialogOpen(false);
    invalidateQueries();
    cacheCharge(charge);
  });
  const buttonProps = { label: t('charges.cancel'), variant: 'destructive', requiresConnection: true };

  return (
    <>
      <Button {...buttonProps} onPress={() => setIsDialogOpen(true)} />
      <Dialog
        isVisible={isDialogOpen}
        title={t('charges.cancelQuestion')}
        message={t('charges.cancelHint')}
        action={{
          ...buttonProps,
          isLoading: cancel.isRunning,
          onPress: cancel.run,
          label: t('charges.confirmCancellation'),
        }}
        error={cancel.error}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
