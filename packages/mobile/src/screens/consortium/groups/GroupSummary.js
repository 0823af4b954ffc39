import { useTranslation } from 'react-i18next';

import { LargeAmount } from '../../../components/Amount';
import { KeyFigures } from '../../../components/KeyFigures';
import { formatCents, formatPct } from '../../../utils/formatNumber';
import { GroupHeading } from '../GroupHeading';

const LOW_SLOT_COUNT = 5;

/** A group's headline figures, as the content of a card. */
export function GroupSummary({ group }) {
  const { t } = useTranslation();
  const badge = {
    label: t('groups.slotsOpen', { count: group.slotsOpen }),
    color: group.slotsOpen > LOW_SLOT_COUNT ? 'positive' : 'warning',
  };
  return (
    <>
      <GroupHeading group={group} subtitle={t('letters.title')} badge={badge} />
      <LargeAmount cents={group.creditValueCents} />
      <KeyFigures
        figures={[
          { label: t('groups.instalment'), value: formatCents(group.instalmentCents) },
          { label: t('groups.term'), value: t('groups.termMonths', { termMonths: group.termMonths }) },
          { label: t('groups.adminFee'), value: formatPct(group.adminFeePct) },
        ]}
      />
    </>
  );
}
