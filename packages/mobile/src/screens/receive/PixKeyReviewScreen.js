import { useTranslation } from 'react-i18next';

import { PixKeyConfirmation } from './PixKeyConfirmation';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useCustomer } from '../../hooks/useCustomer';
import { buildPixKeyRequest } from '../../services/api/receiving';

export function PixKeyReviewScreen({ route }) {
  const { t } = useTranslation();
  const { kind } = useCustomer();
  const { type, value, emailCodeId } = route.params;

  return (
    <PixKeyConfirmation
      title={t('pixKeys.add')}
      pixKey={{ type, value }}
      request={buildPixKeyRequest({ type, emailCodeId })}
      successMessage={t('pixKeys.added')}
    >
      <ListCard>
        <ListRow icon="eye-outline" title={t('pixKeys.visibleData')} subtitle={t(`pixKeys.visibleDataHint.${kind}`)} />
        <ListRow icon="lock-closed-outline" title={t('pixKeys.privateData')} subtitle={t('pixKeys.privateDataHint')} />
      </ListCard>
    </PixKeyConfirmation>
  );
}
