import { useTranslation } from 'react-i18next';

import { MunicipalityField } from './MunicipalityField';
import { AmountField } from '../../components/form/AmountField';
import { DecimalField } from '../../components/form/DecimalField';
import { PickerField } from '../../components/form/PickerField';
import { buildTextRules } from '../../components/form/rules';
import { TextField } from '../../components/form/TextField';
import { cleanText } from '../../utils/text';

const CROPS = ['soy', 'corn', 'coffee', 'cotton', 'sugarcane', 'wheat', 'rice', 'beans', 'sorghum', 'fruit', 'other'];
const TEXT_RULES = buildTextRules({ maxLength: 80 });

const FIELDS_BY_TYPE = {
  crop: CropFields,
  livestock: LivestockFields,
  machinery: MachineryFields,
  transport: TransportFields,
  life: LifeFields,
};

/** The inputs of one type's quote form. */
export function ProposalFields({ type, form }) {
  const { t } = useTranslation();
  const Fields = FIELDS_BY_TYPE[type];

  function getFieldProps(name, nextName) {
    return {
      control: form.control,
      name: `fields.${name}`,
      label: t(`insurance.fields.${name}`),
      returnKeyType: nextName ? 'next' : 'done',
      onSubmitEditing: nextName && (() => form.setFocus(`fields.${nextName}`)),
    };
  }

  return <Fields getFieldProps={getFieldProps} />;
}

function CropFields({ getFieldProps }) {
  const { t } = useTranslation();
  const cropOptions = CROPS.map((crop) => ({ value: crop, label: t(`insurance.crops.${crop}`) }));
  return (
    <>
      <PickerField {...getFieldProps('crop')} icon="sprout" options={cropOptions} />
      <DecimalField {...getFieldProps('hectares')} icon="map-outline" unit={t('insurance.form.hectaresUnit')} />
      <MunicipalityField {...getFieldProps('municipalityCode')} hint={t('insurance.form.municipalityHint')} />
    </>
  );
}

function LivestockFields({ getFieldProps }) {
  const { t } = useTranslation();
  return (
    <>
      <DecimalField {...getFieldProps('headCount', 'averageValueCents')} icon="cow" maxDecimals={0} />
      <AmountField {...getFieldProps('averageValueCents')} hint={t('insurance.form.averageValueHint')} />
    </>
  );
}

function MachineryFields({ getFieldProps }) {
  const { t } = useTranslation();
  const yearRules = { validate: (text) => /^\d{4}$/.test(cleanText(text)) || t('insurance.form.yearError') };
  return (
    <>
      <TextField
        {...getFieldProps('model', 'year')}
        icon="tractor-variant"
        placeholder={t('insurance.form.modelPlaceholder')}
        autoCorrect={false}
        rules={TEXT_RULES}
      />
      <TextField
        {...getFieldProps('year', 'valueCents')}
        icon="calendar-outline"
        keyboardType="number-pad"
        rules={yearRules}
      />
      <AmountField {...getFieldProps('valueCents')} hint={t('insurance.form.valueHint')} />
    </>
  );
}

function TransportFields({ getFieldProps }) {
  const { t } = useTranslation();
  return (
    <>
      <AmountField {...getFieldProps('cargoValueCents', 'route')} hint={t('insurance.form.cargoValueHint')} />
      <TextField
        {...getFieldProps('route')}
        icon="navigate-outline"
        hint={t('insurance.form.routeHint')}
        rules={TEXT_RULES}
      />
    </>
  );
}

function LifeFields({ getFieldProps }) {
  const { t } = useTranslation();
  return <AmountField {...getFieldProps('insuredAmountCents')} isLarge hint={t('insurance.form.insuredAmountHint')} />;
}
