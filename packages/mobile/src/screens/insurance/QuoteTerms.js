import { useTranslation } from 'react-i18next';

import { listTermRows } from './describeProposal';
import { RiskList } from './RiskList';
import { Card, ListCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

/** The terms and covered risks of a quote or a policy. */
export function QuoteTerms({ proposal: { quote, policy } }) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('insurance.terms.title')}>
        <ListCard>
          {policy && <DetailRow label={t('insurance.policy.number')} value={policy.number} />}
          {listTermRows(quote).map((row) => (
            <DetailRow key={row.label} {...row} />
          ))}
        </ListCard>
        <Text variant="caption" color="textSecondary">
          {t('insurance.terms.glossary')}
        </Text>
      </Section>
      <Section title={t('insurance.terms.coveredRisks')}>
        <Card>
          <RiskList risks={quote.coveredRisks} />
        </Card>
      </Section>
    </>
  );
}
