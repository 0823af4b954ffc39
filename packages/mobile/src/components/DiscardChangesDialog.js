import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before Back discards what was typed. The navigation that follows a save is not interrupted. */
export function DiscardChangesDialog({ hasChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [backAction, setBackAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setBackAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  function discardChanges() {
    setBackAction(null);
    navigation.dispatch(backAction);
  }

  return (
    <Dialog
      isVisible={backAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      action={{ variant: 'destructive', label: t('discard.confirm'), onPress: discardChanges }}
      closeLabel={t('discard.keepEditing')}
      onClose={() => setBackAction(null)}
    />
  );
}
