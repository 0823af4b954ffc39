import { useFocusEffect } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EntryLayout } from '../../components/EntryLayout';
import { ErrorNotice } from '../../components/ErrorNotice';
import { TaxIdField } from '../../components/form/TaxIdField';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { useFormAction } from '../../hooks/useFormAction';
import { reportUnexpectedError } from '../../services/errors';
import { signIn } from '../../services/session';
import { useIsOffline } from '../../stores/connectivityStore';
import { updatePreferences } from '../../stores/preferencesStore';
import { deleteRecovery, loadRecovery, useRecoveryStore } from '../../stores/recoveryStore';
import { useSessionStore } from '../../stores/sessionStore';
import { formatTaxId, parseTaxId } from '../../utils/taxId';

function refreshRecovery() {
  loadRecovery().catch(reportUnexpectedError);
}

export function WelcomeScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const lastTaxId = useSessionStore((state) => state.lastTaxId);
  const form = useForm({ defaultValues: { taxId: formatTaxId(lastTaxId) } });
  const recovery = useRecoveryStore((state) => state.recovery);
  useFocusEffect(refreshRecovery);

  const submit = useFormAction(form, async (values) => {
    const taxId = parseTaxId(values.taxId).value;
    await signIn(taxId);
    if (recovery?.taxId === taxId) {
      await deleteRecovery();
    }
  });
  const openFlow = (routeName) => navigation.navigate(routeName, { taxId: form.getValues('taxId') });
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
      <SignInNotice error={submit.error} onOpenAccount={() => openFlow('Onboarding')} />
      <Button
        requiresConnection
        icon="finger-print"
        label={t('welcome.signIn')}
        isLoading={submit.isRunning}
        onPress={submit.run}
      />
      <Button variant="secondary" label={t('welcome.openAccount')} onPress={() => openFlow('Onboarding')} />
      <Row justify="space-between" isWrapping>
        <Button
          variant="link"
          label={t(recovery ? 'welcome.viewRecovery' : 'welcome.lostPhone')}
          onPress={() => openFlow('Recovery')}
        />
        <Button
          variant="link"
          label={t(`languages.${otherLanguage}`)}
          onPress={() => updatePreferences({ language: otherLanguage })}
        />
      </Row>
    </EntryLayout>
  );
}

function SignInNotice({ error, onOpenAccount }) {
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
  if (error?.kind === 'passkeyMissing') {
    return (
      <Notice
        tone="warning"
        message={t('welcome.noPasskey')}
        action={{ label: t('welcome.startApplication'), onPress: onOpenAccount }}
      />
    );
  }
  return <ErrorNotice error={error} />;
}
