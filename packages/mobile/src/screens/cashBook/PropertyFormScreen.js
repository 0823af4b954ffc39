import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DestructiveAction } from '../../components/DestructiveAction';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { buildTextRules } from '../../components/form/rules';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import { SubmitAction } from '../../components/SubmitAction';
import { useFormAction } from '../../hooks/useFormAction';
import { useIdempotentWrite } from '../../hooks/useIdempotentWrite';
import { deleteProperty, saveProperty } from '../../services/api/cashBook';
import { showToast } from '../../stores/toastStore';

const NAME_RULES = buildTextRules({ maxLength: 60 });

export function PropertyFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { property } = route.params;
  const form = useForm({ mode: 'onTouched', defaultValues: { name: property?.name ?? '' } });
  const sendProperty = useIdempotentWrite(saveProperty);
  const sendDeletion = useIdempotentWrite(deleteProperty);

  const submit = useFormAction(form, async ({ name }) => {
    await sendProperty({ propertyId: property?.id, name });
    showToast(t('properties.saved'));
    navigation.popTo('PropertyList');
  });

  async function removeProperty() {
    await sendDeletion(property.id);
    showToast(t('properties.deleted'));
    navigation.popTo('PropertyList');
  }

  return (
    <Screen
      title={t(property ? 'properties.editTitle' : 'properties.newTitle')}
      footer={<SubmitAction action={submit} label={t('properties.save')} />}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('properties.name')}
        icon="barn"
        placeholder={t('properties.namePlaceholder')}
        rules={NAME_RULES}
        autoCapitalize="words"
        autoFocus={!property}
        returnKeyType="done"
      />
      {property && (
        <DestructiveAction
          label={t('properties.delete')}
          title={t('properties.deleteTitle')}
          message={t('properties.deleteMessage')}
          onConfirm={removeProperty}
        />
      )}
      <DiscardChangesDialog hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
