import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatCents, formatPct } from '../../utils/formatNumber';

/** @param {{preview: import('../../services/api/schema').BillPreview}} props */
export function LateCharges({ preview }) {
  const { t } = useTranslation();
  return (
    <Section title={t('bill.daysLate', { count: preview.daysLate })}>
      <ListCard>
        <DetailRow label={t('bill.originalAmount')} value={formatCents(preview.amountCents)} />
        <DetailRow label={t('bill.fine', { pct: formatPct(preview.finePct) })} value={formatCents(preview.fineCents)} />
        <DetailRow
          label={t('bill.interest', { pct: formatPct(preview.monthlyInterestPct) })}
          value={formatCents(preview.interestCents)}
        />
        <DetailRow label={t('bill.total')} value={formatCents(preview.totalCents)} isEmphasized />
      </ListCard>
      {!preview.isRegistered && (
        <Text variant="caption" color="textSecondary">
          {t('bill.standardTerms')}
        </Text>
      )}
    </Section>
  );
}
