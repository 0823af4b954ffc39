import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useReveal } from '../RevealingScrollView';
import { Column } from '../Stack';
import { Text } from '../Text';

/** A field's label above, and its error or hint below. */
export function FieldFrame({ label, errorMessage, hint, children }) {
  const frameRef = useReveal(errorMessage);
  useAnnouncement(errorMessage);
  return (
    <Column ref={frameRef} collapsable={false} gap="sm">
      {label && <Text weight="medium">{label}</Text>}
      {children}
      {errorMessage && (
        <Text role="alert" variant="caption" color="negative">
          {errorMessage}
        </Text>
      )}
      {!errorMessage && hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
