import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { listProperties } from '../../services/api/cashBook';

export function PropertyListScreen({ navigation }) {
  const { t } = useTranslation();
  const propertiesQuery = useCachedQuery('properties', listProperties);
  const openForm = (property) => navigation.navigate('PropertyForm', { property });

  return (
    <Screen
      title={t('properties.title')}
      onRefresh={propertiesQuery.refetch}
      footer={<Button requiresConnection icon="add" label={t('properties.add')} onPress={openForm} />}
    >
      <QueryBoundary
        query={propertiesQuery}
        emptyState={
          <EmptyState icon="barn" title={t('properties.emptyTitle')} message={t('properties.emptyMessage')} />
        }
      >
        {(properties) => (
          <>
            <ListCard>
              {properties.map((property) => (
                <ListRow
                  key={property.id}
                  icon="barn"
                  title={property.name}
                  subtitle={t('properties.code', { code: property.code })}
                  onPress={() => openForm(property)}
                />
              ))}
            </ListCard>
            <Text variant="caption" color="textSecondary">
              {t('properties.codeHint')}
            </Text>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
