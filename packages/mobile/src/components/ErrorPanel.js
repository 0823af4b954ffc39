import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Text } from './Text';
import { useAction } from '../hooks/useAction';
import { describeError } from '../services/errors';

/** Replaces content that could not be loaded. */
export function ErrorPanel({ error, onRetry, isCompact }) {
  const { t } = useTranslation();
  const retry = useAction(onRetry);
  return (
    <EmptyState
      icon="alert-circle-outline"
      color="warning"
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: retry.run, isLoading: retry.isRunning }}
      isCompact={isCompact}
    >
      {error.requestId && (
        <Text variant="small" weight="regular" color="textSecondary" selectable>
          {t('common.requestId', { requestId: error.requestId })}
        </Text>
      )}
    </EmptyState>
  );
}
