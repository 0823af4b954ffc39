import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';

/** Risks, each marked as covered or, with `isExcluded`, as not covered. */
export function RiskList({ risks, isExcluded = false }) {
  const mark = isExcluded
    ? { name: 'close-circle-outline', color: 'textSecondary' }
    : { name: 'checkmark-circle', color: 'positive' };
  return risks.map((risk) => (
    <Row key={risk} align="flex-start">
      <Icon {...mark} size={20} />
      <Column isFlexible>
        <Text>{risk}</Text>
      </Column>
    </Row>
  ));
}
