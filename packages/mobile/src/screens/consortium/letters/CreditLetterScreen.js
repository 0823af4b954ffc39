import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DISBURSEMENT_ICONS } from './disbursementStatus';
import { LetterMenu } from './LetterMenu';
import { Amount, LargeAmount } from '../../../components/Amount';
import { Button } from '../../../components/Button';
import { ListCard, SummaryCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { KeyFigures } from '../../../components/KeyFigures';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatRelativeDay } from '../../../utils/dates';
import { formatCents } from '../../../utils/formatNumber';
import { GroupHeading } from '../GroupHeading';
import { useCreditLetterQuery } from '../queries';
import { DetailSkeleton } from '../skeletons';

export function CreditLetterScreen({ navigation, route }) {
  const { t } = useTranslation();
  const letterQuery = useCreditLetterQuery(route.params.quotaId, { isPolling: true });
  const quota = letterQuery.data?.quota;
  const hasCredit = quota?.letterAvailableCents > 0;
  const isOverdue = quota?.overdueCount > 0;

  const footer = hasCredit && (
    <Button
      requiresConnection
      label={t('disbursements.title')}
      disabled={isOverdue}
      onPress={() => navigation.navigate('DisbursementForm', { quota })}
    />
  );
  const payAction = {
    label: t('instalments.pay'),
    requiresConnection: true,
    onPress: () => navigation.navigate('InstalmentReview', { quotaId: quota.id }),
  };

  return (
    <Screen title={t('letters.title')} footer={footer} onRefresh={letterQuery.refetch}>
      <QueryBoundary query={letterQuery} skeleton={<DetailSkeleton />}>
        {({ appliedCents, disbursements }) => (
          <>
            <LetterSummary quota={quota} appliedCents={appliedCents} />
            {hasCredit && isOverdue && <Notice tone="warning" message={t('letters.overdue')} action={payAction} />}
            {hasCredit && !isOverdue && <LetterMenu quota={quota} updatedAt={letterQuery.updatedAt} />}
            <DisbursementsSection disbursements={disbursements} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function LetterSummary({ quota, appliedCents }) {
  const { t } = useTranslation();
  const { letterValueCents, letterAvailableCents } = quota;
  const figures = [
    { label: t('letters.value'), value: formatCents(letterValueCents) },
    { label: t('letters.toSellers'), value: formatCents(letterValueCents - letterAvailableCents - appliedCents) },
    appliedCents > 0 && { label: t('letters.applied'), value: formatCents(appliedCents) },
  ].filter(Boolean);

  return (
    <SummaryCard>
      <GroupHeading group={quota.group} subtitle={t('quotas.number', { number: quota.number })} />
      <Column gap="xs">
        <Text variant="sectionLabel" color="accentText">
          {t('letters.available')}
        </Text>
        <LargeAmount cents={letterAvailableCents} />
      </Column>
      <ProgressBar progress={letterAvailableCents / letterValueCents} label={t('letters.available')} />
      <KeyFigures figures={figures} />
    </SummaryCard>
  );
}

function DisbursementsSection({ disbursements }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('disbursements.listTitle')}>
      {disbursements.length === 0 ? (
        <EmptyState
          isCompact
          icon="receipt-outline"
          title={t('disbursements.emptyTitle')}
          message={t('disbursements.emptyMessage')}
        />
      ) : (
        <ListCard>
          {disbursements.map(({ id, seller, status, invoiceCents, updatedAt }) => (
            <ListRow
              key={id}
              {...DISBURSEMENT_ICONS[status]}
              title={seller}
              subtitle={`${t(`disbursements.status.${status}`)} · ${formatRelativeDay(updatedAt)}`}
              trailing={<Amount cents={invoiceCents} color={status === 'refused' ? 'textSecondary' : 'text'} />}
              onPress={() => navigation.navigate('Disbursement', { disbursementId: id })}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
