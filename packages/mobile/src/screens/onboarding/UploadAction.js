import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentStep } from './DocumentStep';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ProgressBar } from '../../components/ProgressBar';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { getDeviceAdapters } from '../../services/deviceAdapters';

const PHOTO_REFUSAL_CODES = ['photo_invalid', 'photo_too_large', 'photo_too_many_pixels'];

/** The button that submits a `StepFlow`, with the upload's progress or its failure above it. */
export function UploadAction({ flow, label, icon }) {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(0);
  const upload = useAction(async () => {
    setProgress(0);
    await flow.submitValues(flow.values, setProgress);
    getDeviceAdapters().haptics.signalSuccess();
  });
  const changePhoto = { label: t('stepFlow.changePhoto'), onPress: () => flow.openStep(DocumentStep) };

  return (
    <>
      <ErrorNotice
        error={upload.error}
        action={PHOTO_REFUSAL_CODES.includes(upload.error?.code) ? changePhoto : undefined}
      />
      {upload.isRunning && (
        <Column gap="sm">
          <Text variant="caption" color="textSecondary">
            {t('stepFlow.uploadProgress', { progressPct: Math.round(progress * 100) })}
          </Text>
          <ProgressBar progress={progress} label={t('stepFlow.upload')} />
        </Column>
      )}
      <Button
        requiresConnection
        icon={icon}
        label={upload.error ? t('common.tryAgain') : label}
        isLoading={upload.isRunning}
        onPress={upload.run}
      />
    </>
  );
}
