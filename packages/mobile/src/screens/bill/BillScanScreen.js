import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resolvePaymentRoute } from './paymentCode';
import { useCameraPermission } from './useCameraPermission';
import { Viewfinder } from './Viewfinder';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeError } from '../../services/errors';

function ScanFailure({ error, onScanAgain }) {
  const { t } = useTranslation();
  // The server's message for this code asks the customer to correct typed text.
  const message = error.code === 'bill_line_invalid_character' ? t('bill.scan.notPaymentCode') : describeError(error);
  useAnnouncement(message);
  return (
    <EmptyState
      icon="alert-circle-outline"
      color="warning"
      title={t('bill.scan.failed')}
      message={message}
      action={{ label: t('bill.scan.again'), onPress: onScanAgain }}
    />
  );
}

function Scanner({ onCode }) {
  const { t } = useTranslation();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const lookup = useAction(onCode);

  if (hasCameraFailed) {
    return (
      <EmptyState
        icon="camera-outline"
        color="warning"
        title={t('bill.scan.cameraFailed')}
        message={t('bill.scan.cameraFailedHint')}
        action={{ label: t('common.tryAgain'), onPress: () => setHasCameraFailed(false) }}
      />
    );
  }
  if (lookup.error) {
    return <ScanFailure error={lookup.error} onScanAgain={() => lookup.setError(null)} />;
  }
  return <Viewfinder isBusy={lookup.isRunning} onScan={lookup.run} onError={() => setHasCameraFailed(true)} />;
}

export function BillScanScreen({ navigation }) {
  const { t } = useTranslation();
  const { permission, requestPermission, openSettings } = useCameraPermission();

  async function continuePayment(code) {
    const [routeName, params] = await resolvePaymentRoute(code);
    // Replaced, so that Back does not return to a camera that reads the same code again.
    if (navigation.isFocused()) {
      navigation.replace(routeName, params);
    }
  }

  return (
    <Screen
      title={t('bill.scan.title')}
      footer={
        <Button
          variant="secondary"
          icon="keypad-outline"
          label={t('bill.scan.typeInstead')}
          onPress={navigation.goBack}
        />
      }
    >
      {permission === 'granted' && <Scanner onCode={continuePayment} />}
      {permission === 'requestable' && (
        <EmptyState
          icon="camera-outline"
          title={t('bill.scan.permissionTitle')}
          message={t('bill.scan.permissionMessage')}
          action={{ label: t('bill.scan.openCamera'), onPress: requestPermission }}
        />
      )}
      {permission === 'blocked' && (
        <EmptyState
          icon="camera-outline"
          color="warning"
          title={t('bill.scan.blockedTitle')}
          message={t('bill.scan.blockedMessage')}
          action={{ label: t('bill.scan.openSettings'), onPress: openSettings }}
        />
      )}
    </Screen>
  );
}
