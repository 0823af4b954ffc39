import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProposalHeading } from './ProposalHeading';
import { SummaryCard } from '../../components/Card';
import { KeyFigures } from '../../components/KeyFigures';
import { spacing } from '../../constants/theme';
import { formatCents } from '../../utils/formatNumber';

/** A proposal's heading and, once quoted, its key figures. `children` follow them. */
export function ProposalCard({ proposal, children }) {
  const { t } = useTranslation();
  return (
    <SummaryCard>
      <View style={styles.heading}>
        <ProposalHeading proposal={proposal} />
      </View>
      {proposal.quote && (
        <KeyFigures
          figures={[
            { label: t('insurance.terms.coverage'), value: formatCents(proposal.quote.coverageCents) },
            { label: t('insurance.terms.premium'), value: formatCents(proposal.premiumCents) },
          ]}
        />
      )}
      {children}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own padding, which the card already has.
  heading: { marginVertical: -spacing.md },
});
