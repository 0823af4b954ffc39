import { Column, Row } from './Stack';
import { Text } from './Text';

/** @param {{figures: {label: string, value: string, color?: string}[]}} props */
export function KeyFigures({ figures }) {
  return (
    <Row isWrapping justify="space-between" align="flex-start">
      {figures.map(({ label, value, color }) => (
        <Column key={label} accessible>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text weight="bold" color={color}>
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
