import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupSummary } from './GroupSummary';
import { Card } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { EmptyState } from '../../../components/EmptyState';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { Screen } from '../../../components/Screen';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { listGroups } from '../../../services/api/consortiums';
import { GROUP_ICONS } from '../GroupHeading';
import { CardListSkeleton } from '../skeletons';

export function GroupListScreen({ navigation }) {
  const { t } = useTranslation();
  const [category, setCategory] = useState('cattle');
  const groupsQuery = useCachedQuery('groups', listGroups);
  const openLink = useOpenLink();
  const categoryOptions = Object.entries(GROUP_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`groups.category.${value}`),
  }));
  const isInCategory = (group) => group.category === category;

  const emptyState = (
    <EmptyState
      icon={GROUP_ICONS[category]}
      title={t('groups.emptyTitle')}
      message={t('groups.emptyMessage')}
      action={{ label: t('groups.askSupport'), onPress: () => openLink('support') }}
    />
  );

  return (
    <Screen title={t('groups.title')} onRefresh={groupsQuery.refetch}>
      <Chips options={categoryOptions} value={category} onChange={setCategory} />
      <QueryBoundary
        query={groupsQuery}
        skeleton={<CardListSkeleton />}
        emptyState={emptyState}
        isEmpty={(groups) => !groups.some(isInCategory)}
      >
        {(groups) =>
          groups.filter(isInCategory).map((group) => (
            <Card key={group.id} onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}>
              <GroupSummary group={group} />
            </Card>
          ))
        }
      </QueryBoundary>
    </Screen>
  );
}
