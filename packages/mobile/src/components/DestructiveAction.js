import { useState } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { useAction } from '../hooks/useAction';

/** A button whose write, `onConfirm`, runs only after the customer confirms it in a dialog. */
export function DestructiveAction({ label, title, message, onConfirm }) {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const action = useAction(async () => {
    await onConfirm();
    setIsDialogVisible(false);
  });
  const buttonProps = { variant: 'destructive', requiresConnection: true, label };

  return (
    <>
      <Button {...buttonProps} onPress={() => setIsDialogVisible(true)} />
      <Dialog
        isVisible={isDialogVisible}
        title={title}
        message={message}
        error={action.error}
        action={{ ...buttonProps, isLoading: action.isRunning, onPress: action.run }}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
