import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ExplainedChoiceField } from './ExplainedChoiceField';
import { useRequestPreview } from './useRequestPreview';
import { DateField } from '../../components/form/DateField';
import { DecimalField } from '../../components/form/DecimalField';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';
import { SubmitAction } from '../../components/SubmitAction';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getHedgeMaturities } from '../../services/api/hedges';
import { formatDate, parseDate } from '../../utils/dates';
import { parseDecimal } from '../../utils/parseNumber';

function buildInput({ kind, direction, quantity, maturity }) {
  return {
    kind,
    underlying: 'USD',
    unit: 'USD',
    direction,
    quantity: parseDecimal(quantity).value,
    maturity: parseDate(maturity),
  };
}

/** An amount pasted from an invoice often starts with its currency. */
function removeDollarPrefix(text) {
  return text.replace(/^\s*(?:US\$|USD|\$)\s*/i, '');
}

export function FxDealScreen() {
  const { t } = useTranslation();
  const maturities = useCachedQuery('hedgeMaturities', getHedgeMaturities).data;
  const form = useForm({ defaultValues: { kind: 'ndf', direction: 'sell', quantity: '', maturity: '' } });
  const submit = useRequestPreview(form, buildInput);
  const maturityHint =
    maturities &&
    t('hedge.fxForm.maturityHint', {
      earliest: formatDate(maturities.earliest, 'numeric'),
      latest: formatDate(maturities.latest, 'numeric'),
    });

  return (
    <Screen title={t('hedge.fxForm.title')} footer={<SubmitAction action={submit} label={t('common.review')} />}>
      <StepHeading title={t('hedge.fxForm.heading')} message={t('hedge.fxForm.explanation')} />
      <ExplainedChoiceField
        control={form.control}
        name="direction"
        textKey="hedge.fxForm.direction"
        values={['sell', 'buy']}
      />
      <ExplainedChoiceField control={form.control} name="kind" textKey="hedge.fxForm.kind" values={['ndf', 'swap']} />
      <DecimalField
        control={form.control}
        name="quantity"
        label={t('hedge.fxForm.notional')}
        icon="logo-usd"
        formatText={removeDollarPrefix}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('maturity')}
      />
      <DateField
        control={form.control}
        name="maturity"
        label={t('hedge.fxForm.maturity')}
        hint={maturityHint}
        returnKeyType="done"
        onSubmitEditing={submit.run}
      />
    </Screen>
  );
}
