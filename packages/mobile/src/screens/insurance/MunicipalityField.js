import { getMunicipalities } from '@brazilian-utils/brazilian-utils/get-municipalities';
import { getStates } from '@brazilian-utils/brazilian-utils/get-states';
import { useState } from 'react';

import { PickerField } from '../../components/form/PickerField';

// With no state, getMunicipalities collates all 5,571 names on every call. Each state's list is already sorted.
function listMunicipalityOptions() {
  return getStates()
    .flatMap((state) => getMunicipalities(state.code))
    .map(({ code, name, stateCode }) => ({ value: code, label: `${name}, ${stateCode}` }));
}

/** A municipality of the IBGE list. The form value is its seven-digit code. */
export function MunicipalityField(fieldProps) {
  const [options] = useState(listMunicipalityOptions);
  return <PickerField icon="location-outline" options={options} {...fieldProps} />;
}
