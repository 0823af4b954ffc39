import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SYMBOLS } from './symbols';
import { DecimalField } from '../../components/form/DecimalField';
import { FieldFrame } from '../../components/form/FieldFrame';
import { SegmentedControl } from '../../components/SegmentedControl';
import { parseDecimal } from '../../utils/parseNumber';

const FIELD_NAMES_BY_MODE = {
  quantity: ['quantity'],
  production: ['productionSize', 'productionYield', 'sharePct'],
};

export const QUANTITY_DEFAULTS = {
  quantityMode: 'quantity',
  quantity: '',
  productionSize: '',
  productionYield: '',
  sharePct: '',
};

/** Returns the fields of the selected mode as API decimals. */
export function parseQuantityFields(values) {
  const fieldNames = FIELD_NAMES_BY_MODE[values.quantityMode];
  return Object.fromEntries(fieldNames.map((name) => [name, parseDecimal(values[name]).value]));
}

/** Takes a quantity in arrobas or bags, or the herd or crop from which the server calculates it. */
export function QuantityFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const { field: modeField } = useController({ control, name: 'quantityMode' });
  const { unit } = SYMBOLS[useWatch({ control, name: 'underlying' })];
  const fieldNames = FIELD_NAMES_BY_MODE[modeField.value];
  const modeOptions = Object.keys(FIELD_NAMES_BY_MODE).map((value) => ({
    value,
    label: t(`hedge.commodityForm.${unit}.mode.${value}`),
  }));

  return (
    <>
      <FieldFrame label={t('hedge.commodityForm.quantityMode')}>
        <SegmentedControl
          label={t('hedge.commodityForm.quantityMode')}
          options={modeOptions}
          value={modeField.value}
          onChange={modeField.onChange}
        />
      </FieldFrame>
      {fieldNames.map((name, index) => {
        const nextName = fieldNames[index + 1];
        return (
          <DecimalField
            key={name}
            control={control}
            name={name}
            label={t(`hedge.commodityForm.${unit}.${name}`)}
            hint={nextName ? undefined : t('hedge.commodityForm.quantityHint')}
            returnKeyType={nextName ? 'next' : 'done'}
            onSubmitEditing={() => nextName && form.setFocus(nextName)}
          />
        );
      })}
    </>
  );
}
