import { useTranslation } from 'react-i18next';

import { PixKeyConfirmation } from './PixKeyConfirmation';
import { Notice } from '../../components/Notice';
import { buildPixKeyDeletionRequest } from '../../services/api/receiving';

export function PixKeyDeleteScreen({ route }) {
  const { t } = useTranslation();
  const { pixKey } = route.params;

  return (
    <PixKeyConfirmation
      title={t('pixKeys.delete')}
      pixKey={pixKey}
      request={buildPixKeyDeletionRequest(pixKey.id)}
      successMessage={t('pixKeys.deleted')}
    >
      <Notice tone="warning" message={t('pixKeys.deleteWarning')} />
    </PixKeyConfirmation>
  );
}
