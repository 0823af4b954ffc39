import { formatDecimal } from '../../utils/formatNumber';
import { parseDecimal } from '../../utils/parseNumber';
import { cleanText } from '../../utils/text';

// A converter turns an API value into what its input holds, and back.
const TEXT = { toInput: (text = '') => text, toApi: (text) => text };
const CENTS = { toInput: (cents = 0) => cents, toApi: (cents) => cents };
const DECIMAL = { toInput: (value) => (value ? formatDecimal(value) : ''), toApi: (text) => parseDecimal(text).value };
const COUNT = { ...DECIMAL, toApi: (text) => Number(parseDecimal(text, 0).value) };
const YEAR = { toInput: (year = '') => String(year), toApi: (text) => Number(cleanText(text)) };

const CONVERTERS_BY_TYPE = {
  crop: { crop: TEXT, hectares: DECIMAL, municipalityCode: TEXT },
  livestock: { headCount: COUNT, averageValueCents: CENTS },
  machinery: { model: TEXT, year: YEAR, valueCents: CENTS },
  transport: { cargoValueCents: CENTS, route: TEXT },
  life: { insuredAmountCents: CENTS },
};

/**
 * Returns the default values of a quote form. They are nested under `fields`, so that each input
 * has the name under which the server reports its error.
 */
export function toFormValues(type, apiFields = {}) {
  const converters = Object.entries(CONVERTERS_BY_TYPE[type]);
  return { fields: Object.fromEntries(converters.map(([name, { toInput }]) => [name, toInput(apiFields[name])])) };
}

/** @returns {import('../../services/api/schema').InsuranceFields} The filled-in fields of a valid form. */
export function toApiFields(type, formValues) {
  const converters = CONVERTERS_BY_TYPE[type];
  return Object.fromEntries(listFilledFields(formValues).map(([name, value]) => [name, converters[name].toApi(value)]));
}

/** Returns `form` with a `handleSubmit` that validates only the filled-in fields, as a draft needs. */
export function allowEmptyFields(form) {
  const handleSubmit = (submitValues) => async () => {
    const filledNames = listFilledFields(form.getValues()).map(([name]) => `fields.${name}`);
    form.clearErrors();
    if (await form.trigger(filledNames)) {
      await submitValues(form.getValues());
    }
  };
  return { ...form, handleSubmit };
}

function listFilledFields(formValues) {
  return Object.entries(formValues.fields).filter(([, value]) => value);
}
