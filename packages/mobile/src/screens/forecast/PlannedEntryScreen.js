import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { DestructiveAction } from '../../components/DestructiveAction';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { AmountField } from '../../components/form/AmountField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { buildTextRules } from '../../components/form/rules';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { SubmitAction } from '../../components/SubmitAction';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useFormAction } from '../../hooks/useFormAction';
import { useIdempotentWrite } from '../../hooks/useIdempotentWrite';
import { deletePlannedEntry, savePlannedEntry } from '../../services/api/forecast';
import { showToast } from '../../stores/toastStore';
import { formatDate, parseDate } from '../../utils/dates';

const DESCRIPTION_RULES = buildTextRules({ maxLength: 60 });

function toFormValues({
  direction = 'out',
  description = '',
  amountCents = 0,
  isMonthly = false,
  startDate,
  endDate,
} = {}) {
  const formatField = (date) => (date ? formatDate(date, 'numeric') : '');
  return {
    direction,
    description,
    amountCents,
    isMonthly,
    startDate: formatField(startDate),
    endDate: formatField(endDate),
  };
}

function toRequest({ startDate, endDate, ...values }) {
  return {
    ...values,
    startDate: parseDate(startDate),
    endDate: values.isMonthly && endDate ? parseDate(endDate) : undefined,
  };
}

function ScheduleFields({ control }) {
  const { t } = useTranslation();
  const { value: isMonthly, onChange } = useController({ control, name: 'isMonthly' }).field;
  const validateOptionalDate = (text) => text === '' || parseDate(text) !== null || t('validation.date');
  return (
    <>
      <DateField
        control={control}
        name="startDate"
        label={t(isMonthly ? 'plannedEntry.firstDate' : 'plannedEntry.date')}
      />
      <ListCard>
        <SwitchRow title={t('plannedEntry.repeat')} isOn={isMonthly} onChange={onChange} />
      </ListCard>
      {isMonthly && (
        <DateField
          control={control}
          name="endDate"
          label={t('plannedEntry.endDate')}
          hint={t('plannedEntry.endDateHint')}
          rules={{ validate: validateOptionalDate }}
        />
      )}
    </>
  );
}

export function PlannedEntryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { entry } = route.params;
  const form = useForm({ mode: 'onTouched', defaultValues: toFormValues(entry) });
  const sendEntry = useIdempotentWrite(savePlannedEntry);
  const sendDeletion = useIdempotentWrite(deletePlannedEntry);

  const submit = useFormAction(form, async (values) => {
    await sendEntry({ entryId: entry?.id, ...toRequest(values) });
    showToast(t('plannedEntry.saved'));
    navigation.popTo('Forecast');
  });

  async function removeEntry() {
    await sendDeletion(entry.id);
    showToast(t('plannedEntry.deleted'));
    navigation.popTo('Forecast');
  }

  return (
    <Screen
      title={t(entry ? 'plannedEntry.editTitle' : 'plannedEntry.newTitle')}
      footer={<SubmitAction action={submit} label={t('plannedEntry.save')} />}
    >
      <ChoiceField
        isGrid
        control={form.control}
        name="direction"
        label={t('plannedEntry.direction')}
        options={[
          { value: 'out', label: t('plannedEntry.directions.out'), icon: 'arrow-up' },
          { value: 'in', label: t('plannedEntry.directions.in'), icon: 'arrow-down' },
        ]}
      />
      <TextField
        control={form.control}
        name="description"
        label={t('common.description')}
        placeholder={t('plannedEntry.descriptionPlaceholder')}
        rules={DESCRIPTION_RULES}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('amountCents')}
      />
      <AmountField control={form.control} name="amountCents" label={t('common.amount')} />
      <ScheduleFields control={form.control} />
      <Text variant="caption" color="textSecondary">
        {t('plannedEntry.hint')}
      </Text>
      {entry && (
        <DestructiveAction
          label={t('plannedEntry.delete')}
          title={t('plannedEntry.deleteTitle')}
          message={t('plannedEntry.deleteMessage')}
          onConfirm={removeEntry}
        />
      )}
      <DiscardChangesDialog hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
