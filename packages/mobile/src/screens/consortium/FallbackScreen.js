import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DetailSkeleton } from './skeletons';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';

/**
 * Stands for a review or a receipt while its query has no data. With data, the action is no
 * longer possible, and `unavailableMessage` says why.
 */
export function FallbackScreen({ title, query, unavailableMessage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      {query.data ? (
        <EmptyState
          icon="checkmark-done-outline"
          title={unavailableMessage}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}
