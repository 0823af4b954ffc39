import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassificationPicker } from './ClassificationPicker';
import { getCashBookKey, getPeriodDates } from './period';
import { Amount } from '../../components/Amount';
import { BottomSheet } from '../../components/BottomSheet';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useIdempotentWrite } from '../../hooks/useIdempotentWrite';
import { classifyCounterparty, getUnclassifiedOverview } from '../../services/api/cashBook';
import { showToast } from '../../stores/toastStore';

function CounterpartyRow({ counterparty, onPress }) {
  const { t } = useTranslation();
  const { name, description, entryCount, amountCents } = counterparty;
  return (
    <ListRow
      icon={amountCents > 0 ? 'arrow-down' : 'arrow-up'}
      iconColor={amountCents > 0 ? 'positive' : 'accentText'}
      title={name}
      subtitle={[t('cashBook.entryCount', { count: entryCount }), description].filter(Boolean).join('\n')}
      trailing={<Amount cents={amountCents} isSigned />}
      onPress={onPress}
    />
  );
}

export function UnclassifiedScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { period } = route.params;
  const dates = getPeriodDates(period);
  const overviewQuery = useCachedQuery(`${getCashBookKey(dates)}/unclassified`, () => getUnclassifiedOverview(dates));
  const sendClassification = useIdempotentWrite(classifyCounterparty);
  const [selectedCounterparty, setSelectedCounterparty] = useState(null);

  async function classifySelection(choice) {
    const { entryCount } = await sendClassification({
      ...dates,
      ...choice,
      transactionId: selectedCounterparty.transactionId,
    });
    setSelectedCounterparty(null);
    showToast(t('unclassified.classified', { count: entryCount }));
  }

  const emptyState = (
    <EmptyState
      icon="checkmark"
      color="positive"
      title={t('unclassified.emptyTitle')}
      message={t('unclassified.emptyMessage')}
      action={{ label: t('cashBook.backToBook'), onPress: navigation.goBack }}
    />
  );

  return (
    <Screen title={t('unclassified.title')} onRefresh={overviewQuery.refetch}>
      <QueryBoundary query={overviewQuery} emptyState={emptyState} isEmpty={(overview) => overview.entryCount === 0}>
        {({ entryCount, counterparties }) => (
          <>
            <Text color="textSecondary">{t('unclassified.introduction')}</Text>
            <Section
              title={t('cashBook.entryCount', { count: entryCount })}
              actionLabel={t('unclassified.showEntries')}
              onAction={() => navigation.navigate('CategoryEntries', { category: 'unclassified', period })}
            >
              <ListCard>
                {counterparties.map((counterparty) => (
                  <CounterpartyRow
                    key={counterparty.transactionId}
                    counterparty={counterparty}
                    onPress={() => setSelectedCounterparty(counterparty)}
                  />
                ))}
              </ListCard>
            </Section>
          </>
        )}
      </QueryBoundary>
      {selectedCounterparty && (
        <BottomSheet isVisible title={t('unclassified.sheetTitle')} onClose={() => setSelectedCounterparty(null)}>
          <CounterpartyRow counterparty={selectedCounterparty} />
          <ClassificationPicker
            amountCents={selectedCounterparty.amountCents}
            suggestion={selectedCounterparty.suggestion}
            properties={overviewQuery.data.properties}
            onSave={classifySelection}
          />
        </BottomSheet>
      )}
    </Screen>
  );
}
