import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileChangeSheet } from './ProfileChangeSheet';
import { RowAction } from './RowAction';
import { useProfileQuery } from './useProfile';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { buildPasskeyRemoval } from '../../services/api/profile';
import { formatDate } from '../../utils/dates';

export function PasskeyListScreen({ navigation }) {
  const { t } = useTranslation();
  const profileQuery = useProfileQuery();
  const [passkeyToRemove, setPasskeyToRemove] = useState(null);
  const addButton = (
    <Button
      requiresConnection
      icon="add"
      label={t('profile.passkeys.add')}
      onPress={() => navigation.navigate('NewPasskey')}
    />
  );

  return (
    <Screen
      title={t('profile.passkeys.title')}
      onRefresh={profileQuery.refetch}
      footer={profileQuery.data && addButton}
    >
      <QueryBoundary query={profileQuery}>
        {({ passkeys }) => (
          <>
            <Text color="textSecondary">{t('profile.passkeys.explanation')}</Text>
            <ListCard>
              {passkeys.map((passkey) => (
                <PasskeyRow
                  key={passkey.id}
                  passkey={{ ...passkey, name: passkey.name || t('profile.passkeys.unnamed') }}
                  onRemove={setPasskeyToRemove}
                />
              ))}
            </ListCard>
            {passkeys.some((passkey) => !passkey.isRemovable) && <Notice message={t('profile.passkeys.lastPasskey')} />}
          </>
        )}
      </QueryBoundary>
      {passkeyToRemove && <RemovalSheet passkey={passkeyToRemove} onClose={() => setPasskeyToRemove(null)} />}
    </Screen>
  );
}

function PasskeyRow({ passkey, onRemove }) {
  const { t } = useTranslation();
  const subtitleKey = passkey.isCurrent ? 'profile.passkeys.currentSubtitle' : 'profile.passkeys.subtitle';
  const removeButton = (
    <RowAction
      icon="trash-outline"
      color="negative"
      label={t('profile.passkeys.remove', { name: passkey.name })}
      onPress={() => onRemove(passkey)}
    />
  );
  return (
    <ListRow
      icon="key-outline"
      iconColor={passkey.isCurrent ? 'positive' : 'accentText'}
      title={passkey.name}
      subtitle={t(subtitleKey, { date: formatDate(passkey.createdAt) })}
      trailing={passkey.isRemovable && removeButton}
    />
  );
}

function RemovalSheet({ passkey, onClose }) {
  const { t } = useTranslation();
  const title = t('profile.passkeys.remove', { name: passkey.name });
  return (
    <ProfileChangeSheet
      title={title}
      message={t('profile.passkeys.removeMessage')}
      request={buildPasskeyRemoval(passkey.id)}
      summary={{ title }}
      successMessage={t('profile.passkeys.removed')}
      onClose={onClose}
    >
      {passkey.isCurrent && <Notice tone="warning" message={t('profile.passkeys.removeCurrentWarning')} />}
    </ProfileChangeSheet>
  );
}
