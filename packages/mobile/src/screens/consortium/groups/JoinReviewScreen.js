import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { ReviewLayout } from '../../../components/ReviewLayout';
import { Section } from '../../../components/Section';
import { Column } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { finishFlow } from '../../../navigation/actions';
import { buildQuotaRequest } from '../../../services/api/consortiums';
import { formatDate } from '../../../utils/dates';
import { formatCents } from '../../../utils/formatNumber';
import { ForecastWarning } from '../../forecast/ForecastWarning';

export function JoinReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { group, totalCents, secondDueDate, lastDueDate, contractClauses } = route.params.detail;
  const [isAutoDebitEnabled, setIsAutoDebitEnabled] = useState(false);

  const mutation = useConfirmedMutation({
    request: buildQuotaRequest({ groupId: group.id, isAutoDebitEnabled }),
    summary: {
      title: t('groups.joinSummary', { groupName: group.name }),
      amountCents: group.instalmentCents,
      recipientKey: group.id,
    },
    onSuccess: (quota) => finishFlow(navigation, 'QuotaContract', { quotaId: quota.id, isNew: true }),
  });

  return (
    <ReviewLayout
      title={t('groups.reviewTitle')}
      amountLabel={t('groups.firstInstalment')}
      amountCents={group.instalmentCents}
      mutation={mutation}
      confirmLabel={t('groups.acceptContract')}
      refusalActions={{
        group_full: { label: t('quotas.browseGroups'), onPress: () => finishFlow(navigation, 'GroupList') },
      }}
    >
      <ForecastWarning groupId={group.id} />
      <ListCard>
        <DetailRow label={t('groups.group')} value={group.name} />
        <DetailRow label={t('letters.title')} value={formatCents(group.creditValueCents)} valueColor="accentText" />
        <DetailRow label={t('instalments.next')} value={formatDate(secondDueDate)} />
        <DetailRow label={t('instalments.last')} value={formatDate(lastDueDate)} />
        <DetailRow label={t('groups.total')} value={formatCents(totalCents)} isEmphasized />
      </ListCard>
      <ListCard>
        <SwitchRow
          title={t('autoDebit.title')}
          subtitle={t('autoDebit.subtitle')}
          isOn={isAutoDebitEnabled}
          onChange={setIsAutoDebitEnabled}
        />
      </ListCard>
      <Section title={t('quotas.contract')}>
        <Card>
          {contractClauses.map(({ title, text }, index) => (
            <Column key={title} gap="xs">
              <Text weight="bold">{`${index + 1}. ${title}`}</Text>
              <Text color="textSecondary">{text}</Text>
            </Column>
          ))}
        </Card>
      </Section>
    </ReviewLayout>
  );
}
