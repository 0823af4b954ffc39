import i18next from 'i18next';

import { formatPixKey } from '../../utils/pixKey';
import { getTaxIdLabel } from '../../utils/taxId';

const ICONS = { taxId: 'id-card-outline', phone: 'call-outline', email: 'mail-outline', random: 'shuffle-outline' };

/** `keyText` is undefined for an e-mail or random key that has no value yet. */
export function describePixKey({ type, value }) {
  return {
    icon: ICONS[type],
    typeName: type === 'taxId' ? getTaxIdLabel(value) : i18next.t(`pixKeys.type.${type}`),
    keyText: value && formatPixKey(value),
  };
}
