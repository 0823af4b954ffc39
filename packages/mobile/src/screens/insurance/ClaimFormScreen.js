import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CLAIM_EVENT_ICONS } from './claimEventIcons';
import { ProposalHeading } from './ProposalHeading';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { DateField } from '../../components/form/DateField';
import { PickerField } from '../../components/form/PickerField';
import { buildTextRules } from '../../components/form/rules';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SubmitAction } from '../../components/SubmitAction';
import { useFormAction } from '../../hooks/useFormAction';
import { useIdempotentWrite } from '../../hooks/useIdempotentWrite';
import { createClaim } from '../../services/api/insurance';
import { getDeviceAdapters } from '../../services/deviceAdapters';
import { formatDate, getToday, parseDate } from '../../utils/dates';

const DESCRIPTION_RULES = buildTextRules({ maxLength: 1000 });

export function ClaimFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { proposal } = route.params;
  const form = useForm({ mode: 'onTouched', defaultValues: { event: '', eventDate: '', description: '' } });
  const sendClaim = useIdempotentWrite(createClaim);
  const eventOptions = proposal.policy.claimEvents.map((event) => ({
    value: event,
    label: t(`insurance.claim.events.${event}`),
    icon: CLAIM_EVENT_ICONS[event],
  }));

  const submit = useFormAction(form, async (values) => {
    const claim = await sendClaim({ ...values, proposalId: proposal.id, eventDate: parseDate(values.eventDate) });
    getDeviceAdapters().haptics.signalSuccess();
    navigation.replace('InsuranceClaim', { type: proposal.type, claim });
  });

  function fillInToday() {
    form.setValue('eventDate', formatDate(getToday(), 'numeric'), { shouldValidate: true });
  }

  return (
    <Screen
      title={t('insurance.claim.report')}
      footer={<SubmitAction action={submit} label={t('insurance.claim.send')} />}
    >
      <ListCard>
        <ProposalHeading proposal={proposal} trailing={null} />
      </ListCard>
      <Notice message={t(`insurance.types.${proposal.type}.claimAdvice`)} />
      <PickerField
        control={form.control}
        name="event"
        label={t('insurance.claim.event')}
        icon="alert-circle-outline"
        options={eventOptions}
      />
      <DateField
        control={form.control}
        name="eventDate"
        label={t('insurance.claim.eventDate')}
        trailing={<Button variant="link" label={t('insurance.claim.today')} onPress={fillInToday} />}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <TextField
        control={form.control}
        name="description"
        label={t('common.description')}
        placeholder={t('insurance.claim.descriptionPlaceholder')}
        rules={DESCRIPTION_RULES}
        multiline
      />
      <DiscardChangesDialog hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
