import { Column } from './Stack';
import { Text } from './Text';

/** The question that a form step asks, and why. */
export function StepHeading({ title, message }) {
  return (
    <Column gap="sm">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message && <Text color="textSecondary">{message}</Text>}
    </Column>
  );
}
