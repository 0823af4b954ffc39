import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatPeriodDates, getPeriodName, resolvePeriod } from './period';
import { PeriodSheet } from './PeriodSheet';
import { ListCard } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FieldFrame } from '../../components/form/FieldFrame';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SubmitAction } from '../../components/SubmitAction';
import { useFormAction } from '../../hooks/useFormAction';
import { exportStatement } from '../../services/api/transactions';
import { shareExportFile } from '../../services/exportFile';

const PERIOD_PRESETS = ['lastMonth', 'thisYear', 'lastYear', 'last365Days'];
const MAX_DAY_COUNT = 366;
const FORMATS = ['csv', 'ofx'];

export function StatementExportScreen({ route }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(route.params.period);
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const form = useForm({ defaultValues: { format: 'csv' } });

  const submit = useFormAction(form, async ({ format }) => {
    const dates = resolvePeriod(period);
    const text = await exportStatement(format, dates);
    await shareExportFile({ text, format, fileName: t('statement.export.fileName', dates) });
  });

  const formatOptions = FORMATS.map((format) => ({
    value: format,
    label: t(`statement.export.${format}.label`),
    description: t(`statement.export.${format}.description`),
  }));

  return (
    <Screen
      title={t('statement.export.title')}
      footer={<SubmitAction action={submit} icon="share-outline" label={t('statement.export.submit')} />}
    >
      <FieldFrame label={t('statement.period')} hint={t('statement.export.periodHint')}>
        <ListCard>
          <ListRow
            icon="calendar-outline"
            title={getPeriodName(period)}
            subtitle={formatPeriodDates(period)}
            onPress={() => setIsPeriodSheetOpen(true)}
          />
        </ListCard>
      </FieldFrame>
      <ChoiceField control={form.control} name="format" label={t('statement.export.format')} options={formatOptions} />
      <PeriodSheet
        isVisible={isPeriodSheetOpen}
        period={period}
        presets={PERIOD_PRESETS}
        maxDayCount={MAX_DAY_COUNT}
        onChange={setPeriod}
        onClose={() => setIsPeriodSheetOpen(false)}
      />
    </Screen>
  );
}
