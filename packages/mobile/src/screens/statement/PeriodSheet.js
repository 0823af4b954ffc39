import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPeriodDates, getPeriodName, resolvePeriod } from './period';
import { RangeCalendar } from './RangeCalendar';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { FieldFrame } from '../../components/form/FieldFrame';
import { toApiDate, toBrasiliaDate } from '../../utils/dates';

function toCalendarRange(period) {
  const { from, to } = resolvePeriod(period);
  return { startDate: toBrasiliaDate(from), endDate: toBrasiliaDate(to) };
}

/** Chooses a preset with one tap, or a range of at most `maxDayCount` days. */
export function PeriodSheet({ isVisible, period, presets, maxDayCount, onChange, onClose }) {
  const { t } = useTranslation();
  const [pickedRange, setPickedRange] = useState(null);
  const range = pickedRange ?? toCalendarRange(period);
  const { startDate, endDate = startDate } = range;
  const dates = { from: toApiDate(startDate), to: toApiDate(endDate) };
  const dayCount = differenceInCalendarDays(endDate, startDate) + 1;
  const isTooLong = dayCount > maxDayCount;

  function closeSheet() {
    setPickedRange(null);
    onClose();
  }

  function applyPeriod(newPeriod) {
    onChange(newPeriod);
    closeSheet();
  }

  const footer = (
    <>
      <FieldFrame
        label={formatPeriodDates(dates)}
        hint={range.endDate ? t('statement.pickRange', { maxDayCount }) : t('statement.pickLastDay')}
        errorMessage={isTooLong ? t('statement.periodTooLong', { dayCount, maxDayCount }) : undefined}
      />
      <Button
        label={t('statement.applyPeriod')}
        disabled={isTooLong}
        onPress={() => applyPeriod(pickedRange ? dates : period)}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      isScrollable={false}
      title={t('statement.period')}
      footer={footer}
      onClose={closeSheet}
    >
      <Chips
        options={presets.map((preset) => ({ value: preset, label: getPeriodName({ preset }) }))}
        value={pickedRange ? null : period.preset}
        onChange={(preset) => applyPeriod({ preset })}
      />
      <RangeCalendar range={range} onChange={setPickedRange} />
    </BottomSheet>
  );
}
