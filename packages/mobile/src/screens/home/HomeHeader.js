import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useCustomer } from '../../hooks/useCustomer';
import { useOpenLink } from '../../hooks/useOpenLink';

// A greeting follows the customer's own clock, not Brasília's.
function getDayPeriod() {
  const hour = new Date().getHours();
  if (hour >= 4 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader({ unreadCount }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { legalName, kind } = useCustomer();

  return (
    <Row style={styles.header}>
      <Avatar name={legalName} />
      <Column isFlexible>
        <Text variant="caption" color="accentText">
          {t(`home.greeting.${getDayPeriod()}`)}
        </Text>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {kind === 'company' ? legalName : legalName.split(' ')[0]}
        </Text>
      </Column>
      <IconButton
        icon="notifications-outline"
        label={t('home.notifications', { count: unreadCount })}
        hasMark={unreadCount > 0}
        onPress={() => openLink('notifications')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
});
