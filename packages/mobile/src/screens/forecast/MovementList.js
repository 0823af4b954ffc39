import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useOpenLink } from '../../hooks/useOpenLink';
import { formatRelativeDay } from '../../utils/dates';

const INITIAL_ROW_COUNT = 6;
const ADDITIONAL_ROW_COUNT = 20;
const KIND_ICONS = {
  instalment: 'people-outline',
  quota_refund: 'arrow-undo-outline',
  sale_proceeds: 'trending-up',
  hedge: 'analytics-outline',
  receivable: 'alert-circle-outline',
  planned: 'calendar-outline',
};

function MovementRow({ movement, onPress }) {
  const { t } = useTranslation();
  const { kind, date, amountCents, title, detail = t(`forecast.kinds.${kind}`), isEstimate } = movement;
  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      iconColor={amountCents > 0 ? 'positive' : 'accentText'}
      title={title}
      subtitle={[formatRelativeDay(date), detail, isEstimate && t('forecast.estimate')].filter(Boolean).join(' · ')}
      trailing={<Amount cents={amountCents} isSigned />}
      onPress={onPress}
    />
  );
}

/** The coming movements. Each opens its quota, order, hedge or planned entry. */
export function MovementList({ forecast, onOpenEntry }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { movements, plannedEntries } = forecast;

  function openMovement({ link, plannedEntryId }) {
    return link ? openLink(link) : onOpenEntry(plannedEntries.find((entry) => entry.id === plannedEntryId));
  }

  return (
    <Section title={t('forecast.movements')}>
      <ListCard>
        {movements.slice(0, rowCount).map((movement, index) => (
          <MovementRow key={index} movement={movement} onPress={() => openMovement(movement)} />
        ))}
      </ListCard>
      {movements.length > rowCount && (
        <Button
          variant="secondary"
          label={t('forecast.showMore')}
          onPress={() => setRowCount(rowCount + ADDITIONAL_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
