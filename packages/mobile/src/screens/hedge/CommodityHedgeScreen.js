import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ExplainedChoiceField } from './ExplainedChoiceField';
import { parseQuantityFields, QUANTITY_DEFAULTS, QuantityFields } from './QuantityFields';
import { SYMBOLS } from './symbols';
import { useRequestPreview } from './useRequestPreview';
import { ChoiceField } from '../../components/form/ChoiceField';
import { PickerField } from '../../components/form/PickerField';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';
import { SubmitAction } from '../../components/SubmitAction';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getHedgeMaturities } from '../../services/api/hedges';
import { formatDate } from '../../utils/dates';

const COMMODITIES = ['cattle', 'soy', 'corn', 'coffee'];

function buildInput(values) {
  const { underlying, direction, targetMonth } = values;
  const { unit } = SYMBOLS[underlying];
  return { kind: 'commodity', underlying, unit, direction, targetMonth, ...parseQuantityFields(values) };
}

export function CommodityHedgeScreen() {
  const { t } = useTranslation();
  const maturitiesQuery = useCachedQuery('hedgeMaturities', getHedgeMaturities);
  const form = useForm({
    defaultValues: { underlying: 'cattle', direction: 'sell', targetMonth: '', ...QUANTITY_DEFAULTS },
  });
  const submit = useRequestPreview(form, buildInput);

  function buildMonthOption({ month, maturity }) {
    return {
      value: month,
      label: formatDate(maturity, 'monthYear'),
      description: t('hedge.commodityForm.settlesOn', { date: formatDate(maturity) }),
    };
  }

  return (
    <Screen
      title={t('hedge.commodityForm.title')}
      footer={maturitiesQuery.data && <SubmitAction action={submit} label={t('common.review')} />}
    >
      <StepHeading title={t('hedge.commodityForm.heading')} message={t('hedge.commodityForm.explanation')} />
      <QueryBoundary query={maturitiesQuery}>
        {({ targetMonths }) => (
          <>
            <ChoiceField
              control={form.control}
              name="underlying"
              label={t('hedge.commodityForm.underlying')}
              options={COMMODITIES.map((value) => ({
                value,
                label: t(`hedge.symbol.${value}`),
                icon: SYMBOLS[value].icon,
              }))}
              isGrid
            />
            <ExplainedChoiceField
              control={form.control}
              name="direction"
              textKey="hedge.commodityForm.direction"
              values={['sell', 'buy']}
            />
            <PickerField
              control={form.control}
              name="targetMonth"
              label={t('hedge.commodityForm.targetMonth')}
              icon="calendar-outline"
              options={targetMonths.map(buildMonthOption)}
            />
            <QuantityFields form={form} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
