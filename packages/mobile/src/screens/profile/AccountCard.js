import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/Card';
import { KeyFigures } from '../../components/KeyFigures';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { copyText } from '../../services/clipboard';
import { formatBank, OWN_BANK } from '../../utils/banks';
import { formatDate } from '../../utils/dates';
import { formatTaxId, getTaxIdLabel } from '../../utils/taxId';

/** The holder, and the details that a payer needs for a wire. */
export function AccountCard({ profile }) {
  const { t } = useTranslation();
  const { legalName, taxId, branch, accountNumber } = profile;
  const bankLabel = t('profile.account.bank');
  const accountFigures = [
    { label: t('profile.account.branch'), value: branch },
    { label: t('profile.account.number'), value: accountNumber },
  ];

  function copyDetails() {
    const details = [
      { label: getTaxIdLabel(taxId), value: formatTaxId(taxId) },
      { label: bankLabel, value: formatBank(OWN_BANK) },
      ...accountFigures,
    ];
    copyText([legalName, ...details.map(({ label, value }) => `${label}: ${value}`)].join('\n'));
  }

  return (
    <SummaryCard style={styles.card}>
      <Row>
        <Avatar name={legalName} size={56} />
        <Column isFlexible>
          <Text variant="heading">{legalName}</Text>
          <Text variant="caption" color="textSecondary">
            {t('profile.account.customerSince', { month: formatDate(profile.createdAt, 'monthYear') })}
          </Text>
        </Column>
      </Row>
      <KeyFigures figures={[{ label: bankLabel, value: OWN_BANK.code }, ...accountFigures]} />
      <Button variant="pill" icon="copy-outline" label={t('profile.account.copy')} onPress={copyDetails} />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
