import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileChangeSheet } from './ProfileChangeSheet';
import { Notice } from '../../components/Notice';
import { buildPhoneChangeCancellation } from '../../services/api/profile';
import { formatPhone } from '../../utils/phone';

/** The state of the latest phone change, if it is pending or was rejected. */
export function PhoneChangeNotice({ phoneChange }) {
  const { t } = useTranslation();
  const [isCancelling, setIsCancelling] = useState(false);
  if (!phoneChange) {
    return null;
  }
  const phone = formatPhone(phoneChange.phone);

  return (
    <>
      {phoneChange.status === 'pending' && (
        <Notice
          icon="time-outline"
          title={t('profile.phoneChange.pendingTitle')}
          message={t('profile.phoneChange.pendingMessage', { phone })}
          action={{
            label: t('profile.phoneChange.cancel'),
            requiresConnection: true,
            onPress: () => setIsCancelling(true),
          }}
        />
      )}
      {phoneChange.status === 'rejected' && (
        <Notice
          tone="warning"
          title={t('profile.phoneChange.rejectedTitle', { phone })}
          message={phoneChange.rejectionReason}
        />
      )}
      {isCancelling && (
        <ProfileChangeSheet
          title={t('profile.phoneChange.cancelTitle')}
          message={t('profile.phoneChange.cancelMessage', { phone })}
          request={buildPhoneChangeCancellation()}
          summary={{ title: t('profile.phoneChange.cancelTitle') }}
          successMessage={t('profile.phoneChange.cancelled')}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
