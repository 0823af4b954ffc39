import { useTranslation } from 'react-i18next';

import { RecoveryCode } from './RecoveryCode';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SummarySkeleton } from '../../components/Skeleton';
import { SubmitAction } from '../../components/SubmitAction';
import { useAction } from '../../hooks/useAction';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getRecoveryProgress } from '../../services/api/recoveries';
import { signIn } from '../../services/session';
import { deleteRecovery } from '../../stores/recoveryStore';

const OUTCOME_APPEARANCES = {
  approved: { icon: 'checkmark', color: 'positive' },
  expired: { icon: 'time-outline', color: 'warning' },
};

async function fetchProgress(requestToken) {
  try {
    return await getRecoveryProgress(requestToken);
  } catch (error) {
    // The upload never reached the server.
    if (error.code === 'not_found') {
      await deleteRecovery();
    }
    throw error;
  }
}

/** @param {{recovery: import('../../stores/recoveryStore').StoredRecovery}} props */
export function RecoveryProgress({ recovery: { requestToken, taxId, progress: storedProgress } }) {
  const { t } = useTranslation();
  const liveQuery = useCachedQuery(`recoveries/${requestToken}`, () => fetchProgress(requestToken), {
    isPolling: true,
  });
  // A signed-out phone has no stored cache, and a call on a weak signal cuts its data connection.
  const query = liveQuery.data
    ? liveQuery
    : { ...liveQuery, data: storedProgress, updatedAt: storedProgress?.createdAt };
  const footers = { approved: <SignInAction taxId={taxId} />, expired: <NewRequestButton /> };

  return (
    <Screen title={t('recovery.title')} footer={footers[query.data?.status]} onRefresh={query.refetch}>
      <QueryBoundary query={query} skeleton={<SummarySkeleton contentHeight={120} />}>
        {(progress) =>
          progress.status === 'pending' ? (
            <RecoveryCode progress={progress} />
          ) : (
            <EmptyState
              {...OUTCOME_APPEARANCES[progress.status]}
              title={t(`recovery.${progress.status}.title`)}
              message={t(`recovery.${progress.status}.message`)}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

function SignInAction({ taxId }) {
  const { t } = useTranslation();
  const action = useAction(async () => {
    await signIn(taxId);
    await deleteRecovery();
  });
  return (
    <>
      <SubmitAction action={action} icon="finger-print" label={t('welcome.signIn')} />
      {action.error && <NewRequestButton variant="secondary" />}
    </>
  );
}

function NewRequestButton({ variant }) {
  const { t } = useTranslation();
  return <Button variant={variant} label={t('recovery.newRequest')} onPress={deleteRecovery} />;
}
