import { SummaryCard } from './Card';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from '../hooks/useAnnouncement';

/** The headline card of a screen that reports a request's state. A change of title is announced. */
export function StatusCard({ icon, color, title, message, children }) {
  useAnnouncement(title);
  return (
    <SummaryCard>
      <Column gap="lg">
        <Row>
          <IconTile name={icon} color={color} size={52} isRound />
          <Column isFlexible>
            <Text role="heading" variant="heading">
              {title}
            </Text>
          </Column>
        </Row>
        <Text color="textSecondary">{message}</Text>
        {children}
      </Column>
    </SummaryCard>
  );
}
