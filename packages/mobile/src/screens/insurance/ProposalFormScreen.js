import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProposalFields } from './ProposalFields';
import { allowEmptyFields, toApiFields, toFormValues } from './proposalForm';
import { useProposalWrite } from './proposalQueries';
import { TypeIntroduction } from './TypeIntroduction';
import { DestructiveAction } from '../../components/DestructiveAction';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { Screen } from '../../components/Screen';
import { SubmitAction } from '../../components/SubmitAction';
import { useFormAction } from '../../hooks/useFormAction';
import { useIdempotentWrite } from '../../hooks/useIdempotentWrite';
import { createProposal, deleteDraft, updateDraft } from '../../services/api/insurance';
import { getDeviceAdapters } from '../../services/deviceAdapters';
import { showToast } from '../../stores/toastStore';

/** The quote form of `type`. `fields` fills it in, from the draft `draftId` or the policy `renewedProposalId`. */
export function ProposalFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { type, fields, draftId, renewedProposalId } = route.params;
  const form = useForm({ mode: 'onTouched', defaultValues: toFormValues(type, fields) });
  const sendCreation = useProposalWrite(createProposal);
  const sendUpdate = useProposalWrite(updateDraft);
  const sendDeletion = useIdempotentWrite(deleteDraft);

  function saveProposal(formValues, { isDraft }) {
    const request = { fields: toApiFields(type, formValues), isDraft };
    return draftId
      ? sendUpdate({ ...request, proposalId: draftId })
      : sendCreation({ ...request, type, renewedProposalId });
  }

  function returnToOverview(toastMessage) {
    showToast(toastMessage);
    navigation.popTo('Insurance');
  }

  const submit = useFormAction(form, async (formValues) => {
    const proposal = await saveProposal(formValues, { isDraft: false });
    getDeviceAdapters().haptics.signalSuccess();
    navigation.replace('InsuranceProposal', { proposalId: proposal.id });
  });

  const saveDraft = useFormAction(allowEmptyFields(form), async (formValues) => {
    await saveProposal(formValues, { isDraft: true });
    returnToOverview(t('insurance.draft.saved'));
  });

  async function removeDraft() {
    await sendDeletion(draftId);
    returnToOverview(t('insurance.draft.deleted'));
  }

  return (
    <Screen
      title={t(`insurance.types.${type}.title`)}
      footer={<SubmitAction action={submit} label={t('insurance.requestQuote')} disabled={saveDraft.isRunning} />}
    >
      <TypeIntroduction type={type} />
      <ProposalFields type={type} form={form} />
      <SubmitAction
        action={saveDraft}
        variant="secondary"
        icon="bookmark-outline"
        label={t('insurance.draft.save')}
        disabled={submit.isRunning}
      />
      {draftId && (
        <DestructiveAction
          label={t('insurance.draft.delete')}
          title={t('insurance.draft.deleteTitle')}
          message={t('insurance.draft.deleteMessage')}
          onConfirm={removeDraft}
        />
      )}
      <DiscardChangesDialog hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
