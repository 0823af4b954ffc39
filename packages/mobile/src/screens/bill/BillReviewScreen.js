import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LateCharges } from './LateCharges';
import { PayeeCard } from './PayeeCard';
import { useBillPreview } from './useBillPreview';
import { ListCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ErrorNotice } from '../../components/ErrorNotice';
import { buildTextRules } from '../../components/form/rules';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { ReviewLayout } from '../../components/ReviewLayout';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { finishWithReceipt } from '../../navigation/actions';
import { buildBillPaymentRequest } from '../../services/api/bills';
import { ExpectedError } from '../../services/errors';
import { formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/formatNumber';

const MAX_DESCRIPTION_LENGTH = 140;

export function BillReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { preview, reload } = useBillPreview(route.params.preview);
  const { digitableLine, amountCents, totalCents, dueDate, refusal } = preview;
  const form = useForm({ defaultValues: { description: '' }, mode: 'onChange' });
  const description = useWatch({ control: form.control, name: 'description' });
  const isLate = preview.daysLate > 0;

  const mutation = useConfirmedMutation({
    request: buildBillPaymentRequest({ digitableLine, amountCents, totalCents, description }),
    summary: {
      title: t('bill.summary', { name: preview.payee.name }),
      amountCents: totalCents,
      recipientKey: preview.barcode,
    },
    onSuccess: (transaction) => finishWithReceipt(navigation, transaction),
    onRefusal: ({ code }) => code === 'bill_total_changed' && reload.run(),
  });

  return (
    <ReviewLayout
      title={t('bill.reviewTitle')}
      amountLabel={t('bill.youWillPay')}
      amountCents={totalCents}
      mutation={mutation}
      isConfirmDisabled={Boolean(form.formState.errors.description || refusal) || reload.isRunning}
    >
      <ErrorNotice error={reload.error} action={{ label: t('common.tryAgain'), onPress: reload.run }} />
      {refusal && <ErrorNotice error={new ExpectedError('refused', refusal)} />}
      <PayeeCard preview={preview} />
      {!preview.isRegistered && <Notice tone="warning" message={t('bill.unverifiedWarning')} />}
      {isLate && <LateCharges preview={preview} />}
      <ListCard>
        <DetailRow
          label={t('bill.dueDate')}
          value={dueDate ? formatDate(dueDate) : t('bill.noDueDate')}
          valueColor={isLate ? 'warning' : undefined}
        />
        {!refusal && <DetailRow label={t('bill.balanceAfter')} value={formatCents(preview.balanceAfterCents)} />}
        <DetailRow label={t('bill.line')} value={digitableLine} />
      </ListCard>
      <TextField
        control={form.control}
        name="description"
        label={t('bill.description')}
        placeholder={t('bill.descriptionPlaceholder')}
        rules={buildTextRules({ isRequired: false, maxLength: MAX_DESCRIPTION_LENGTH })}
        readOnly={mutation.isSubmitting || mutation.isOutcomeUnknown}
        icon="create-outline"
        returnKeyType="done"
      />
    </ReviewLayout>
  );
}
