import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from '../../components/form/Input';
import { cleanText } from '../../utils/text';

const DEBOUNCE_DELAY_MS = 400;
const MAX_SEARCH_LENGTH = 140;

/** Calls `onSearch` when typing pauses, with the text or, if it is blank, undefined. */
export function SearchField({ onSearch }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(cleanText(text) || undefined), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <Input
      label={t('statement.search')}
      placeholder={t('statement.searchPlaceholder')}
      icon="search-outline"
      value={text}
      maxLength={MAX_SEARCH_LENGTH}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={setText}
    />
  );
}
