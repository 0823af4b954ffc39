import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { StatusCard } from '../../components/StatusCard';
import { StatusTimeline } from '../../components/StatusTimeline';
import { Text } from '../../components/Text';
import { deleteRecovery } from '../../stores/recoveryStore';
import { formatDate } from '../../utils/dates';

/** A pending request: the code to read to the operator, and what happens next. */
export function RecoveryCode({ progress: { code, createdAt, expiresAt } }) {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const formatTime = (instant) => t('common.brasiliaTime', { time: formatDate(instant, 'dayMonthTime') });
  const steps = [
    { state: 'done', title: t('recovery.pending.received'), subtitle: formatTime(createdAt) },
    { state: 'current', title: t('recovery.pending.review'), subtitle: t('recovery.pending.reviewHint') },
    {
      state: 'upcoming',
      title: t('recovery.pending.access'),
      subtitle: t('recovery.pending.accessHint', { time: formatTime(expiresAt) }),
    },
  ];

  return (
    <>
      <StatusCard icon="call-outline" title={t('recovery.pending.title')} message={t('recovery.pending.message')}>
        <Card>
          <Text variant="amount" color="accentText" align="center" style={styles.code}>
            {`${code.slice(0, 3)} ${code.slice(3)}`}
          </Text>
        </Card>
      </StatusCard>
      <Card>
        <StatusTimeline steps={steps} />
      </Card>
      <Button variant="link" label={t('recovery.newRequest')} onPress={() => setIsDialogVisible(true)} />
      <Dialog
        isVisible={isDialogVisible}
        title={t('recovery.restart.title')}
        message={t('recovery.restart.message')}
        action={{ variant: 'destructive', label: t('recovery.restart.confirm'), onPress: deleteRecovery }}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 6, fontVariant: ['tabular-nums'] },
});
