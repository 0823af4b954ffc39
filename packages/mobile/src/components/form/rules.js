import i18next from 'i18next';

import { cleanText } from '../../utils/text';

/** Returns react-hook-form rules for free text. Text over the limit is reported, never cut. */
export function buildTextRules({ isRequired = true, maxLength }) {
  return {
    validate(text) {
      if (isRequired && cleanText(text) === '') {
        return i18next.t('validation.required');
      }
      return [...text].length <= maxLength || i18next.t('validation.tooLong', { maxLength });
    },
  };
}
