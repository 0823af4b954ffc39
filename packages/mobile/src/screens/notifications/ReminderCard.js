import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { getDeviceAdapters } from '../../services/deviceAdapters';
import { requestReminderPermission } from '../../services/reminders';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { useReminderStore } from '../../stores/reminderStore';

const PERMISSION_ICONS = {
  requestable: { name: 'alarm-outline', color: 'accentText' },
  granted: { name: 'alarm-outline', color: 'positive' },
  denied: { name: 'notifications-off-outline', color: 'textSecondary' },
};

function markOfferAnswered() {
  return updatePreferences({ hasAnsweredReminderOffer: true });
}

/** Offers reminders until the customer answers once. After a denial the app does not ask again. */
export function ReminderOffer() {
  const isRequestable = useReminderStore((state) => state.permission === 'requestable');
  const hasAnswered = usePreferencesStore((state) => state.hasAnsweredReminderOffer);
  return isRequestable && !hasAnswered ? <ReminderCard isDismissible /> : null;
}

/** Explains reminders, with the state of the phone's permission and the way to grant it. */
export function ReminderCard({ isDismissible = false }) {
  const { t } = useTranslation();
  const permission = useReminderStore((state) => state.permission);
  const permissionRequest = useAction(async () => {
    await requestReminderPermission();
    await markOfferAnswered();
  });
  if (permission === null) {
    return null;
  }

  return (
    <Card>
      <Row align="flex-start">
        <IconTile {...PERMISSION_ICONS[permission]} />
        <Column isFlexible gap="xs">
          <Text weight="bold">{t(`reminders.${permission}.title`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`reminders.${permission}.message`)}
          </Text>
        </Column>
      </Row>
      {permission === 'requestable' && (
        <ButtonRow>
          {isDismissible && <Button variant="secondary" label={t('common.notNow')} onPress={markOfferAnswered} />}
          <Button label={t('reminders.turnOn')} onPress={permissionRequest.run} />
        </ButtonRow>
      )}
      {permission === 'denied' && (
        <Button
          variant="pill"
          label={t('reminders.openPhoneSettings')}
          onPress={getDeviceAdapters().notifications.openSettings}
        />
      )}
    </Card>
  );
}
