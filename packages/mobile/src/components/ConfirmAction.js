import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './ErrorNotice';
import { Notice } from './Notice';

/**
 * The passkey button of a `useConfirmedMutation`, with its refused and outcome-unknown states.
 * `refusalActions` maps an error code to the way forward, as `{label, onPress}`.
 */
export function ConfirmAction({ mutation, label, refusalActions = {}, ...buttonProps }) {
  const { t } = useTranslation();
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const { confirm, error, isOutcomeUnknown, isSubmitting, similarAttempt } = mutation;

  function confirmDespiteWarning() {
    setIsWarningVisible(false);
    confirm();
  }

  return (
    <>
      {isOutcomeUnknown ? (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          title={t('confirmation.unknownTitle')}
          message={t('confirmation.unknownMessage')}
        />
      ) : (
        <ErrorNotice error={error} action={refusalActions[error?.code]} />
      )}
      <Button
        requiresConnection
        icon="finger-print"
        label={isOutcomeUnknown ? t('common.tryAgain') : (label ?? t('confirmation.confirm'))}
        isLoading={isSubmitting}
        onPress={similarAttempt && !isOutcomeUnknown ? () => setIsWarningVisible(true) : confirm}
        {...buttonProps}
      />
      {similarAttempt && (
        <Dialog
          isVisible={isWarningVisible}
          title={t('confirmation.duplicateTitle')}
          message={t('confirmation.duplicateMessage', { title: similarAttempt.summary.title })}
          action={{ label: t('confirmation.confirmAnyway'), onPress: confirmDespiteWarning }}
          onClose={() => setIsWarningVisible(false)}
        />
      )}
    </>
  );
}
