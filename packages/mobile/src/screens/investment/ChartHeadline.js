import { getChangeColor } from './describeProduct';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';

/** A label, a large figure as children, and a caption that may start with a coloured `change`. */
export function ChartHeadline({ label, change, caption, children }) {
  return (
    <Column gap="xs">
      <Text variant="sectionLabel" color="accentText">
        {label}
      </Text>
      {children}
      <Text variant="caption" color="textSecondary">
        {change && (
          <Text variant="caption" weight="bold" color={getChangeColor(change.value)}>
            {`${change.text} `}
          </Text>
        )}
        {caption}
      </Text>
    </Column>
  );
}
