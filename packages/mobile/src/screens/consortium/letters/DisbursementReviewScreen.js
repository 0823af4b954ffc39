import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ReviewLayout } from '../../../components/ReviewLayout';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { finishFlow } from '../../../navigation/actions';
import { buildDisbursementRequest } from '../../../services/api/consortiums';
import { setQueryData } from '../../../stores/queryCacheStore';
import { formatBank, listBanks } from '../../../utils/banks';
import { formatCents } from '../../../utils/formatNumber';
import { formatPixKey } from '../../../utils/pixKey';
import { getTaxIdLabel, replaceMaskWithBullets } from '../../../utils/taxId';

export function DisbursementReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { disbursement, preview } = route.params;
  const bank = listBanks().find(({ code }) => code === preview.bankCode);

  const mutation = useConfirmedMutation({
    request: buildDisbursementRequest(disbursement),
    summary: {
      title: t('disbursements.summary', { seller: preview.seller }),
      amountCents: disbursement.invoiceCents,
      recipientKey: preview.sellerTaxId,
    },
    onSuccess(created) {
      setQueryData(`disbursements/${created.id}`, created);
      finishFlow(navigation, 'Disbursement', { disbursementId: created.id });
    },
  });

  return (
    <ReviewLayout
      title={t('disbursements.reviewTitle')}
      amountLabel={t('disbursements.sellerReceives')}
      amountCents={disbursement.invoiceCents}
      mutation={mutation}
    >
      <ListCard>
        <ListRow
          icon="storefront-outline"
          title={preview.seller}
          subtitle={`${getTaxIdLabel(preview.sellerTaxId)} ${replaceMaskWithBullets(preview.sellerTaxId)}`}
        />
      </ListCard>
      <ListCard>
        {preview.pixKey && <DetailRow label={t('disbursements.pixKey')} value={formatPixKey(preview.pixKey)} />}
        {bank && <DetailRow label={t('bankAccount.bank')} value={formatBank(bank)} />}
        {bank && (
          <DetailRow
            label={t('disbursements.branchAndAccount')}
            value={`${preview.branch} / ${preview.accountNumber}`}
          />
        )}
        <DetailRow label={t('disbursements.invoiceNumber')} value={disbursement.invoiceNumber} />
        <DetailRow
          label={t('disbursements.availableAfter')}
          value={formatCents(preview.availableAfterCents)}
          valueColor="accentText"
        />
      </ListCard>
      <Notice message={t('disbursements.reviewNotice')} />
    </ReviewLayout>
  );
}
