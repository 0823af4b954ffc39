import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BankAccountFields } from '../../../components/form/BankAccountFields';
import { buildTextRules } from '../../../components/form/rules';
import { TaxIdField } from '../../../components/form/TaxIdField';
import { TextField } from '../../../components/form/TextField';
import { SegmentedControl } from '../../../components/SegmentedControl';

const MAX_NAME_LENGTH = 140;
const MAX_PIX_KEY_LENGTH = 200;

/** The name, tax ID and payment details of a seller who is not a partner. */
export function SellerFields({ control }) {
  const { t } = useTranslation();
  const { field: methodField } = useController({ control, name: 'paymentMethod' });
  const methodOptions = ['pix', 'bankAccount'].map((value) => ({ value, label: t(`disbursements.method.${value}`) }));

  return (
    <>
      <TextField
        control={control}
        name="seller"
        label={t('disbursements.sellerName')}
        rules={buildTextRules({ maxLength: MAX_NAME_LENGTH })}
        icon="storefront-outline"
        autoCapitalize="words"
      />
      <TaxIdField control={control} name="taxId" />
      <SegmentedControl
        label={t('disbursements.methodLabel')}
        options={methodOptions}
        value={methodField.value}
        onChange={methodField.onChange}
      />
      {methodField.value === 'pix' ? (
        <TextField
          control={control}
          name="pixKey"
          label={t('disbursements.pixKey')}
          rules={buildTextRules({ maxLength: MAX_PIX_KEY_LENGTH })}
          icon="key-outline"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <BankAccountFields control={control} />
      )}
    </>
  );
}
