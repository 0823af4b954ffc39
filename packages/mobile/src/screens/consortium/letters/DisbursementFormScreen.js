import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PartnerField } from './PartnerField';
import { SellerFields } from './SellerFields';
import { AmountField } from '../../../components/form/AmountField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { buildTextRules } from '../../../components/form/rules';
import { TextField } from '../../../components/form/TextField';
import { Screen } from '../../../components/Screen';
import { SubmitAction } from '../../../components/SubmitAction';
import { useFormAction } from '../../../hooks/useFormAction';
import { previewDisbursement } from '../../../services/api/consortiums';
import { formatCents } from '../../../utils/formatNumber';

const MAX_INVOICE_NUMBER_LENGTH = 60;
const SELLER_ICONS = { partner: 'gavel', dealer: 'storefront-outline', other: 'person-outline' };
const DEFAULT_VALUES = {
  partnerId: '',
  seller: '',
  taxId: '',
  paymentMethod: 'pix',
  pixKey: '',
  bankCode: '',
  branch: '',
  accountNumber: '',
  invoiceNumber: '',
  invoiceCents: 0,
};

/** Returns the seller's fields that are on screen. The form also keeps what was typed in the hidden ones. */
function selectSellerValues({
  sellerKind,
  partnerId,
  seller,
  taxId,
  paymentMethod,
  pixKey,
  bankCode,
  branch,
  accountNumber,
}) {
  if (sellerKind === 'partner') {
    return { partnerId };
  }
  return paymentMethod === 'pix' ? { seller, taxId, pixKey } : { seller, taxId, bankCode, branch, accountNumber };
}

export function DisbursementFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { quota } = route.params;
  const form = useForm({
    defaultValues: { ...DEFAULT_VALUES, sellerKind: quota.group.category === 'cattle' ? 'partner' : 'dealer' },
  });
  const sellerKind = useWatch({ control: form.control, name: 'sellerKind' });
  const sellerOptions = Object.entries(SELLER_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`disbursements.sellerKind.${value}`),
  }));

  const submit = useFormAction(form, async (values) => {
    const { invoiceNumber, invoiceCents } = values;
    const disbursement = { quotaId: quota.id, sellerKind, invoiceNumber, invoiceCents, ...selectSellerValues(values) };
    navigation.navigate('DisbursementReview', { disbursement, preview: await previewDisbursement(disbursement) });
  });

  return (
    <Screen title={t('disbursements.title')} footer={<SubmitAction action={submit} label={t('common.review')} />}>
      <ChoiceField
        control={form.control}
        name="sellerKind"
        label={t('disbursements.sellerQuestion')}
        options={sellerOptions}
      />
      {sellerKind === 'partner' ? <PartnerField control={form.control} /> : <SellerFields control={form.control} />}
      <AmountField
        control={form.control}
        name="invoiceCents"
        label={t('disbursements.invoiceAmount')}
        hint={t('disbursements.availableHint', { amount: formatCents(quota.letterAvailableCents) })}
        isLarge
      />
      <TextField
        control={form.control}
        name="invoiceNumber"
        label={t('disbursements.invoiceNumber')}
        rules={buildTextRules({ maxLength: MAX_INVOICE_NUMBER_LENGTH })}
        icon="receipt-outline"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submit.run}
      />
    </Screen>
  );
}
