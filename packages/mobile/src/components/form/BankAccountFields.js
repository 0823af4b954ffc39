import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { PickerField } from './PickerField';
import { buildTextRules } from './rules';
import { TextField } from './TextField';
import { formatBank, listBanks } from '../../utils/banks';

// A check digit may be a letter. These keyboards have letters and still show the digits at once.
const ACCOUNT_KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' });

/** The fields `bankCode`, `branch` and `accountNumber`. Send them as typed: the server normalizes them. */
export function BankAccountFields({ control }) {
  const { t } = useTranslation();
  const bankOptions = useMemo(() => listBanks().map((bank) => ({ value: bank.code, label: formatBank(bank) })), []);

  return (
    <>
      <PickerField
        control={control}
        name="bankCode"
        label={t('bankAccount.bank')}
        icon="business-outline"
        options={bankOptions}
      />
      <TextField
        control={control}
        name="branch"
        label={t('bankAccount.branch')}
        icon="storefront-outline"
        placeholder="0000"
        keyboardType="number-pad"
        rules={buildTextRules({ maxLength: 10 })}
      />
      <TextField
        control={control}
        name="accountNumber"
        label={t('bankAccount.accountWithDigit')}
        icon="card-outline"
        placeholder="00000-0"
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType={ACCOUNT_KEYBOARD_TYPE}
        rules={buildTextRules({ maxLength: 30 })}
      />
    </>
  );
}
