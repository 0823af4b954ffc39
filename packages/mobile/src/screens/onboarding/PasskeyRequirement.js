import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { getDeviceAdapters } from '../../services/deviceAdapters';

/** Replaces a flow that ends in a new passkey on a phone that cannot create one, before anything is typed. */
export function PasskeyRequirement({ title, children }) {
  const { t } = useTranslation();
  if (getDeviceAdapters().passkeys.isSupported()) {
    return children;
  }
  return (
    <Screen title={title}>
      <EmptyState
        icon="finger-print"
        color="warning"
        title={t('onboarding.unsupported.title')}
        message={t('onboarding.unsupported.message')}
      />
    </Screen>
  );
}
