import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { formatDate, formatRelativeDay } from '../utils/dates';

/** Says how old cached data is. */
export function CacheTimestamp({ updatedAt }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Icon name="time-outline" color="textSecondary" size={16} />
      <Column isFlexible>
        <Text variant="caption" color="textSecondary">
          {t('common.asOf', { day: formatRelativeDay(updatedAt), time: formatDate(updatedAt, 'time') })}
        </Text>
      </Column>
    </Row>
  );
}
