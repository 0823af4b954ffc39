import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { getCachedData } from './threadQuery';
import { setQueryData } from '../../stores/queryCacheStore';

const DRAFT_KEY = 'messages/draft';

/** Holds the text being typed, and keeps it in the encrypted cache while the screen is closed. */
export function useDraft() {
  const navigation = useNavigation();
  const [text, setText] = useState(() => getCachedData(DRAFT_KEY) ?? '');

  useEffect(() => navigation.addListener('beforeRemove', () => setQueryData(DRAFT_KEY, text)), [navigation, text]);

  function clearText() {
    setText('');
    setQueryData(DRAFT_KEY, '');
  }

  return { text, setText, clearText };
}
