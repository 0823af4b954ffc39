import i18next from 'i18next';
import { useTranslation } from 'react-i18next';

import { Amount } from '../../components/Amount';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatRelativeDay, toBrasiliaDate } from '../../utils/dates';

function describeSchedule({ startDate, endDate, nextDate, isMonthly }) {
  if (!nextDate) {
    return i18next.t('plannedEntry.past');
  }
  if (!isMonthly) {
    return formatRelativeDay(startDate);
  }
  return i18next.t(endDate ? 'plannedEntry.monthlyUntil' : 'plannedEntry.monthly', {
    day: toBrasiliaDate(startDate).getDate(),
    endDate: endDate && formatRelativeDay(endDate),
  });
}

/** @param {{entries: import('../../services/api/schema').PlannedEntry[]}} props */
export function PlannedEntryList({ entries, onOpenEntry }) {
  const { t } = useTranslation();
  return (
    <Section title={t('plannedEntry.listTitle')}>
      <ListCard>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            icon={entry.isMonthly ? 'repeat-outline' : 'calendar-outline'}
            iconColor={entry.nextDate ? 'accentText' : 'textSecondary'}
            title={entry.description}
            subtitle={describeSchedule(entry)}
            trailing={<Amount cents={entry.direction === 'in' ? entry.amountCents : -entry.amountCents} isSigned />}
            onPress={() => onOpenEntry(entry)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
