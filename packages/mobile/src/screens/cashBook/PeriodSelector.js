import { useTranslation } from 'react-i18next';

import { getCurrentPeriod, getPeriodDates, getPeriodName, PERIOD_KINDS } from './period';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate } from '../../utils/dates';

/** Chooses the current or an earlier crop year or calendar year. */
export function PeriodSelector({ period, onChange }) {
  const { t } = useTranslation();
  const { from, to } = getPeriodDates(period);

  function changeKind(kind) {
    onChange({ kind, startYear: Math.min(period.startYear, getCurrentPeriod(kind).startYear) });
  }

  return (
    <Column gap="sm">
      <SegmentedControl
        label={t('cashBook.period')}
        options={PERIOD_KINDS.map((kind) => ({ value: kind, label: t(`cashBook.periodKinds.${kind}`) }))}
        value={period.kind}
        onChange={changeKind}
      />
      <Row gap="xs">
        <IconButton
          icon="chevron-back"
          label={t('cashBook.previousYear')}
          onPress={() => onChange({ ...period, startYear: period.startYear - 1 })}
        />
        <Column isFlexible accessible aria-live="polite">
          <Text weight="bold" align="center">
            {getPeriodName(period)}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t('cashBook.periodDates', { from: formatDate(from), to: formatDate(to) })}
          </Text>
        </Column>
        <IconButton
          icon="chevron-forward"
          label={t('cashBook.nextYear')}
          disabled={period.startYear >= getCurrentPeriod(period.kind).startYear}
          onPress={() => onChange({ ...period, startYear: period.startYear + 1 })}
        />
      </Row>
    </Column>
  );
}
