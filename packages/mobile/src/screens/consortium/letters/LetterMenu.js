import { useNavigation } from '@react-navigation/native';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListRow } from '../../../components/ListRow';
import { useAction } from '../../../hooks/useAction';
import { useCustomer } from '../../../hooks/useCustomer';
import { sharePdf } from '../../../services/pdf';
import { formatDate } from '../../../utils/dates';
import { formatTaxId, getTaxIdLabel } from '../../../utils/taxId';
import { formatQuotaName } from '../quotaText';

/** What else an available letter can do. `updatedAt` is when its value was read, and dates the PDF. */
export function LetterMenu({ quota, updatedAt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const customer = useCustomer();
  const share = useAction(() => sharePdf(buildCreditProof(quota, customer, updatedAt)));

  return (
    <>
      <ListCard>
        <ListRow
          icon="share-outline"
          title={t('letters.shareProof')}
          subtitle={t('letters.shareProofHint')}
          onPress={share.run}
        />
        <ListRow
          icon="trending-down-outline"
          title={t('letters.applyRemainder')}
          subtitle={t('letters.applyRemainderHint')}
          onPress={() => navigation.navigate('RemainderReview', { quotaId: quota.id })}
        />
      </ListCard>
      <ErrorNotice error={share.error} />
    </>
  );
}

function buildCreditProof(quota, customer, updatedAt) {
  const rows = [
    { label: i18next.t('quotas.holder'), value: customer.legalName },
    { label: getTaxIdLabel(customer.taxId), value: formatTaxId(customer.taxId) },
    { label: i18next.t('quotas.quota'), value: formatQuotaName(quota) },
    { label: i18next.t('letters.purpose'), value: i18next.t(`groups.category.${quota.group.category}`) },
  ];
  return {
    title: i18next.t('letters.proofTitle'),
    fileName: i18next.t('letters.proofFileName', { number: quota.number }),
    amountCents: quota.letterAvailableCents,
    subtitle: i18next.t('common.brasiliaTime', { time: formatDate(updatedAt, 'timestamp') }),
    sections: [{ rows, paragraphs: [i18next.t('letters.proofText')] }],
  };
}
