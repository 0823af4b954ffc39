import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileChangeSheet } from './ProfileChangeSheet';
import { RowAction } from './RowAction';
import { useProfileQuery } from './useProfile';
import { ListCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { buildDeviceSignOut } from '../../services/api/profile';
import { formatDate, formatRelativeDay } from '../../utils/dates';

export function DeviceListScreen({ navigation }) {
  const { t } = useTranslation();
  const profileQuery = useProfileQuery();
  const [deviceToSignOut, setDeviceToSignOut] = useState(null);

  return (
    <Screen title={t('profile.devices.title')} onRefresh={profileQuery.refetch}>
      <QueryBoundary query={profileQuery}>
        {({ devices }) => (
          <>
            <Section title={t('profile.devices.current')}>
              <DeviceRows devices={devices.filter((device) => device.isCurrent)} />
            </Section>
            <Section title={t('profile.devices.others')}>
              {devices.every((device) => device.isCurrent) ? (
                <EmptyState
                  isCompact
                  icon="shield-checkmark-outline"
                  title={t('profile.devices.emptyTitle')}
                  message={t('profile.devices.emptyMessage')}
                />
              ) : (
                <DeviceRows devices={devices.filter((device) => !device.isCurrent)} onSignOut={setDeviceToSignOut} />
              )}
            </Section>
            <Notice
              message={t('profile.devices.passkeyHint')}
              action={{ label: t('profile.devices.openPasskeys'), onPress: () => navigation.navigate('PasskeyList') }}
            />
          </>
        )}
      </QueryBoundary>
      {deviceToSignOut && <SignOutSheet device={deviceToSignOut} onClose={() => setDeviceToSignOut(null)} />}
    </Screen>
  );
}

function DeviceRows({ devices, onSignOut }) {
  const { t } = useTranslation();

  function renderRow(device) {
    const signOutButton = (
      <RowAction
        icon="log-out-outline"
        color="negative"
        label={t('profile.devices.signOut', { name: device.name })}
        onPress={() => onSignOut(device)}
      />
    );
    return (
      <ListRow
        key={device.id}
        icon="phone-portrait-outline"
        iconColor={device.isCurrent ? 'positive' : 'accentText'}
        title={device.name}
        subtitle={t('profile.devices.signedIn', {
          day: formatRelativeDay(device.signedInAt),
          time: formatDate(device.signedInAt, 'time'),
        })}
        trailing={onSignOut && signOutButton}
      />
    );
  }

  return (
    <ListCard>
      {devices.map((device) => renderRow({ ...device, name: device.name || t('profile.devices.unnamed') }))}
    </ListCard>
  );
}

function SignOutSheet({ device, onClose }) {
  const { t } = useTranslation();
  const title = t('profile.devices.signOut', { name: device.name });
  return (
    <ProfileChangeSheet
      title={title}
      message={t('profile.devices.signOutMessage')}
      request={buildDeviceSignOut(device.id)}
      summary={{ title }}
      successMessage={t('profile.devices.signedOut')}
      onClose={onClose}
    >
      <ListCard>
        <DetailRow label={t('profile.devices.passkey')} value={device.passkeyName || t('profile.passkeys.unnamed')} />
        <DetailRow label={t('profile.devices.lastActive')} value={formatDate(device.lastActiveAt, 'dayMonthTime')} />
      </ListCard>
    </ProfileChangeSheet>
  );
}
