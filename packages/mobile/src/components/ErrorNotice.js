import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { useOpenLink } from '../hooks/useOpenLink';
import { describeError } from '../services/errors';

/** The screen that resolves a refusal. Its label is `refusalActions.<code>`. */
const REFUSAL_LINKS = {
  night_limit: 'profile/night-limit',
  insufficient_balance: 'receive',
  customer_blocked: 'support',
};

/** Shows why an action failed, with the way forward. It renders nothing for a null error. */
export function ErrorNotice({ error, action }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  if (!error) {
    return null;
  }
  const link = REFUSAL_LINKS[error.code];
  const refusalAction = link && { label: t(`refusalActions.${error.code}`), onPress: () => openLink(link) };
  const footnote =
    error.kind === 'server' && error.requestId ? t('common.requestId', { requestId: error.requestId }) : undefined;
  return <Notice tone="error" message={describeError(error)} footnote={footnote} action={action ?? refusalAction} />;
}
