import { useTranslation } from 'react-i18next';

import { ApplicationStatusCard } from './ApplicationStatusCard';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SummarySkeleton } from '../../components/Skeleton';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOpenLink } from '../../hooks/useOpenLink';
import { getApplication } from '../../services/api/customers';
import { signOut } from '../../services/session';
import { updateSessionCustomer } from '../../stores/sessionStore';
import { ApplicationDetails } from '../onboarding/ApplicationDetails';
import { toFormValues } from '../onboarding/applicationValues';

// An approval changes the session's customer, which replaces this screen with Home.
async function fetchApplication() {
  const application = await getApplication();
  await updateSessionCustomer(application.customer);
  return application;
}

/** An applicant's start screen: waiting for review, or rejected. */
export function ApplicationScreen({ navigation }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const query = useCachedQuery('application', fetchApplication, { isPolling: true });
  const values = query.data && toFormValues(query.data);
  const signOutButton = (
    <Button variant="link" icon="log-out-outline" label={t('application.signOut')} onPress={signOut} />
  );
  const footer = query.data?.customer.status === 'rejected' && (
    <Button label={t('application.correct')} onPress={() => navigation.navigate('Resubmission', { values })} />
  );

  return (
    <Screen
      header={<TabHeader title={t('application.title')} actions={signOutButton} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query} skeleton={<SummarySkeleton contentHeight={200} />}>
        {(application) => <ApplicationStatusCard application={application} />}
      </QueryBoundary>
      <ListCard>
        <ListRow
          icon="chatbubbles-outline"
          title={t('application.support')}
          subtitle={t('application.supportHint')}
          onPress={() => openLink('support')}
        />
      </ListCard>
      {values && (
        <Section title={t('application.details')}>
          <ApplicationDetails values={values} />
        </Section>
      )}
    </Screen>
  );
}
