import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CATEGORY_ICONS } from '../../constants/categoryIcons';
import { radii, spacing } from '../../constants/theme';
import { useOpenLink } from '../../hooks/useOpenLink';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDate, formatRelativeDay } from '../../utils/dates';

/** @param {{notification: import('../../services/api/schema').Notification, isNew: boolean}} props */
export function NotificationRow({ notification, isNew }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openLink = useOpenLink();
  const { category, title, body, link, createdAt } = notification;
  const time = t('notifications.time', { day: formatRelativeDay(createdAt), time: formatDate(createdAt, 'time') });
  const Container = link ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={clsx(isNew && t('notifications.unread'), `${title}.`, body, time)}
      onPress={() => openLink(link)}
      style={styles.row}
    >
      <IconTile name={CATEGORY_ICONS[category]} color={isNew ? 'accentText' : 'textSecondary'} />
      <Column isFlexible gap="xs">
        <Text weight={isNew ? 'bold' : 'medium'}>{title}</Text>
        <Text variant="caption" color={isNew ? 'text' : 'textSecondary'}>
          {body}
        </Text>
        <Text variant="small" color="textSecondary">
          {time}
        </Text>
      </Column>
      {isNew && <View style={styles.unreadMark} />}
    </Container>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  unreadMark: { width: 10, height: 10, marginTop: 5, borderRadius: radii.pill, backgroundColor: colors.accentText },
}));
