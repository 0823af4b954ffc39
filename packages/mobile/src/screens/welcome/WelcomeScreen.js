import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EntryLayout } from '../../components/EntryLayout';
import { ErrorNotice } from '../../components/ErrorNotice';
import { TaxIdField } from '../../components/form/TaxIdField';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { useFormAction } from '../../hooks/useFormAction';
import { signIn } from '../../services/session';
import { useIsOffline } from '../../stores/connectivityStore';
import { updatePreferences } from '../../stores/preferencesStore';
import { useSessionStore } from '../../stores/sessionStore';
import { formatTaxId, parseTaxId } from '../../utils/taxId';

export function WelcomeScreen() {
  const { t, i18n } = useTranslation();
  const lastTaxId = useSessionStore((state) => state.lastTaxId);
  const form = useForm({ defaultValues: { taxId: formatTaxId(lastTaxId) } });
  const submit = useFormAction(form, ({ taxId }) => signIn(parseTaxId(taxId).value));
  const otherLanguage = i18n.language === 'pt-BR' ? 'en' : 'pt-BR';

  return (
    <EntryLayout message={t('common.tagline')}>
      <TaxIdField
        control={form.control}
        name="taxId"
        autoComplete="username"
        returnKeyType="go"
        onSubmitEditing={submit.run}
      />
      <SignInNotice error={submit.error} />
      <Button
        requiresConnection
        icon="finger-print"
        label={t('welcome.signIn')}
        isLoading={submit.isRunning}
        onPress={submit.run}
      />
      <Row justify="flex-end">
        <Button
          variant="link"
          label={t(`languages.${otherLanguage}`)}
          onPress={() => updatePreferences({ language: otherLanguage })}
        />
      </Row>
    </EntryLayout>
  );
}

function SignInNotice({ error }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const signInReason = useSessionStore((state) => state.signInReason);
  const hasCache = useSessionStore((state) => state.customer !== null);

  if (isOffline) {
    const viewCache = {
      label: t('welcome.viewSavedData'),
      onPress: () => useSessionStore.setState({ signInReason: null }),
    };
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message={t('welcome.offline')}
        action={hasCache ? viewCache : undefined}
      />
    );
  }
  if (!error && (signInReason === 'expired' || signInReason === 'revoked')) {
    return <Notice message={t(`welcome.reason.${signInReason}`)} />;
  }
  return <ErrorNotice error={error} />;
}
