import { useTranslation } from 'react-i18next';

import { formatCalculation } from './contractTerms';
import { formatHeading, formatSymbolPrice } from './formatHedge';
import { HeadlineCard } from './HeadlineCard';
import { HedgeStatusBadge } from './HedgeStatusBadge';
import { LargeAmount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { KeyFigures } from '../../components/KeyFigures';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/Section';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/formatNumber';

/** The estimated result of an accepted contract or the final result of a settled one, with its calculation. */
export function ContractResult({ hedge }) {
  const { t } = useTranslation();
  const { status, underlying, quote, result, receivableCents } = hedge;
  const figures = [
    { label: t('hedge.terms.lockedPrice'), value: formatSymbolPrice(underlying, quote.lockedPrice) },
    {
      label: t('hedge.result.marketPrice', { date: formatDate(result.date) }),
      value: formatSymbolPrice(underlying, result.marketPrice),
    },
  ];

  return (
    <>
      <HeadlineCard label={formatHeading(hedge)} badge={<HedgeStatusBadge hedge={hedge} />}>
        <Column>
          <LargeAmount cents={result.amountCents} isSigned color={result.amountCents > 0 ? 'positive' : 'text'} />
          <Text variant="caption" color="textSecondary">
            {t(`hedge.result.caption.${status}`)}
          </Text>
        </Column>
        <KeyFigures figures={figures} />
      </HeadlineCard>
      {receivableCents > 0 && (
        <Notice message={t('hedge.result.receivable', { amount: formatCents(receivableCents) })} />
      )}
      <Card>
        <SectionHeader title={t('hedge.result.calculation')} />
        <Text color="textSecondary">{t(`hedge.result.formula.${hedge.direction}`)}</Text>
        <Text weight="medium">{formatCalculation(hedge)}</Text>
      </Card>
    </>
  );
}
