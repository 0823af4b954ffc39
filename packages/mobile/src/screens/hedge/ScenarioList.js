import { useTranslation } from 'react-i18next';

import { formatSymbolPrice, getSignColor } from './formatHedge';
import { Amount } from '../../components/Amount';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatPct } from '../../utils/formatNumber';

/** What the customer receives or pays if the market ends below or above the locked price. */
export function ScenarioList({ hedge }) {
  const { t } = useTranslation();
  return (
    <Section title={t('hedge.scenarios.title')}>
      <ListCard>
        {hedge.quote.scenarios.map(({ changePct, marketPrice, resultCents }) => (
          <ListRow
            key={changePct}
            accessible
            title={t(changePct < 0 ? 'hedge.scenarios.falls' : 'hedge.scenarios.rises', {
              pct: formatPct(Math.abs(changePct)),
            })}
            subtitle={t('hedge.scenarios.marketPrice', { price: formatSymbolPrice(hedge.underlying, marketPrice) })}
            trailing={
              <>
                <Text variant="caption" color="textSecondary">
                  {t(resultCents < 0 ? 'hedge.scenarios.pay' : 'hedge.scenarios.receive')}
                </Text>
                <Amount cents={Math.abs(resultCents)} color={getSignColor(resultCents)} />
              </>
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
