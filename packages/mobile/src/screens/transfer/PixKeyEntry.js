import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RecipientList } from './RecipientList';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { TextField } from '../../components/form/TextField';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { listRecentRecipients } from '../../services/api/transfers';
import { pasteText } from '../../services/clipboard';
import { formatPhone } from '../../utils/phone';
import { formatPixKey } from '../../utils/pixKey';
import { formatTaxId } from '../../utils/taxId';

/** The form's `pixKeyOrBrCode` field, and the recent recipients that fill it in. */
export function PixKeyEntry({ form, onSubmit }) {
  const { t } = useTranslation();
  const recipientsQuery = useCachedQuery('recentRecipients', listRecentRecipients);
  const { errors } = useFormState({ control: form.control });
  const isAmbiguous = errors.pixKeyOrBrCode?.type === 'ambiguous_pix_key';

  function submitKey(pixKey) {
    form.setValue('pixKeyOrBrCode', pixKey);
    onSubmit();
  }

  // The formatted key is submitted, because its punctuation tells a CPF from a phone number.
  function buildRecipientRow({ name, pixKey }) {
    return { name, destination: formatPixKey(pixKey), onPress: () => submitKey(formatPixKey(pixKey)) };
  }

  return (
    <>
      <TextField
        control={form.control}
        name="pixKeyOrBrCode"
        label={t('transfer.pixKey')}
        hint={t('transfer.pixKeyHint')}
        rules={{ required: t('transfer.pixKeyRequired') }}
        icon="key-outline"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="email-address"
        returnKeyType="next"
        trailing={
          <Button variant="link" label={t('common.paste')} onPress={async () => submitKey(await pasteText())} />
        }
        onSubmitEditing={onSubmit}
      />
      {isAmbiguous && (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="person-outline"
            label={t('transfer.isCpf')}
            onPress={() => submitKey(formatTaxId(form.getValues('pixKeyOrBrCode')))}
          />
          <Button
            variant="secondary"
            icon="call-outline"
            label={t('transfer.isPhone')}
            onPress={() => submitKey(formatPhone(form.getValues('pixKeyOrBrCode')))}
          />
        </ButtonRow>
      )}
      <Section title={t('transfer.recentRecipients')}>
        <QueryBoundary query={recipientsQuery} isCompact>
          {(recipients) => <RecipientList rows={recipients.map(buildRecipientRow)} />}
        </QueryBoundary>
      </Section>
    </>
  );
}
