import { useProfileChange } from './useProfile';
import { BottomSheet } from '../../components/BottomSheet';
import { ConfirmAction } from '../../components/ConfirmAction';
import { Text } from '../../components/Text';

/** Explains a change and confirms it with the passkey. Other props go to `useProfileChange`. Mount it to open it. */
export function ProfileChangeSheet({ title, message, isConfirmDisabled, onClose, children, ...changeOptions }) {
  const mutation = useProfileChange({ ...changeOptions, onSuccess: onClose });
  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onClose}
      footer={<ConfirmAction mutation={mutation} disabled={isConfirmDisabled} />}
    >
      {message && <Text color="textSecondary">{message}</Text>}
      {children}
    </BottomSheet>
  );
}
