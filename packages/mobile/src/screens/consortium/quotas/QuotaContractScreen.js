import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { QueryFallback } from '../../../components/QueryBoundary';
import { ReceiptLayout } from '../../../components/ReceiptLayout';
import { Screen } from '../../../components/Screen';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { getQuotaContract } from '../../../services/api/consortiums';
import { formatDate } from '../../../utils/dates';
import { formatCents } from '../../../utils/formatNumber';
import { getTaxIdLabel } from '../../../utils/taxId';
import { DetailSkeleton } from '../skeletons';

export function QuotaContractScreen({ route }) {
  const { t } = useTranslation();
  const { quotaId, isNew } = route.params;
  const contractQuery = useCachedQuery(`quotas/${quotaId}/contract`, () => getQuotaContract(quotaId));
  const contract = contractQuery.data;
  const welcomeNotice = isNew && <Notice tone="success" message={t('quotas.joined')} />;

  if (!contract) {
    return (
      <Screen title={t('quotas.contract')}>
        {welcomeNotice}
        <QueryFallback query={contractQuery} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }
  const rows = [
    { label: t('groups.group'), value: contract.groupName },
    { label: t('quotas.quota'), value: String(contract.quotaNumber) },
    { label: t('letters.title'), value: formatCents(contract.creditValueCents) },
    { label: t('quotas.holder'), value: contract.memberName },
    { label: getTaxIdLabel(contract.memberTaxId), value: contract.memberTaxId },
  ];
  const document = {
    title: t('quotas.contract'),
    fileName: t('quotas.contractFileName', { number: contract.quotaNumber }),
    subtitle: t('quotas.acceptedAt', { time: formatDate(contract.acceptedAt, 'dateTime') }),
    sections: [
      { rows },
      ...contract.clauses.map(({ title, text }, index) => ({ title: `${index + 1}. ${title}`, paragraphs: [text] })),
    ],
  };
  const iconProps = !isNew && { icon: 'document-text-outline', iconColor: 'accentText' };
  return <ReceiptLayout document={document} lead={welcomeNotice} {...iconProps} />;
}
