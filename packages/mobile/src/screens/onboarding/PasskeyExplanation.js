import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';

/** Says what the system prompt that follows will do. */
export function PasskeyExplanation() {
  const { t } = useTranslation();
  return <Notice icon="finger-print" title={t('onboarding.passkey.title')} message={t('onboarding.passkey.message')} />;
}
