import { useTranslation } from 'react-i18next';

import { CancelChargeButton } from './CancelChargeButton';
import { CHARGE_APPEARANCES } from './chargeAppearances';
import { CopyAndShareButtons } from './CopyAndShareButtons';
import { QrCode } from './QrCode';
import { useChargeQuery } from './queries';
import { LargeAmount } from '../../components/Amount';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, ListCard, SummaryCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { IconTile } from '../../components/IconTile';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SummarySkeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { openReceipt } from '../../navigation/actions';
import { copyText } from '../../services/clipboard';
import { formatDate } from '../../utils/dates';
import { formatPixKey } from '../../utils/pixKey';

export function ChargeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const chargeQuery = useChargeQuery(route.params.chargeId);

  function renderFooter({ status, brCode, transaction }) {
    if (status === 'open') {
      // The code is shared alone, so that the payer can copy the whole message.
      return <CopyAndShareButtons text={brCode} label={t('charges.copyCode')} />;
    }
    return (
      transaction && <Button label={t('charges.viewReceipt')} onPress={() => openReceipt(navigation, transaction)} />
    );
  }

  return (
    <Screen
      title={t('charges.charge')}
      footer={chargeQuery.data && renderFooter(chargeQuery.data)}
      onRefresh={chargeQuery.refetch}
    >
      <QueryBoundary query={chargeQuery} skeleton={<SummarySkeleton contentHeight={244} />}>
        {(charge) => (
          <>
            <ChargeSummary charge={charge} />
            {charge.status === 'open' && (
              <Section title={t('charges.code')}>
                <Card onPress={() => copyText(charge.brCode)} aria-label={t('charges.code')}>
                  <Text color="textSecondary" numberOfLines={1}>
                    {charge.brCode}
                  </Text>
                </Card>
              </Section>
            )}
            <ChargeDetails charge={charge} />
            {charge.status === 'open' && <CancelChargeButton chargeId={charge.id} />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function ChargeSummary({ charge: { status, brCode, amountCents, description } }) {
  const { t } = useTranslation();
  const { icon, color } = CHARGE_APPEARANCES[status];
  const headline = t(`charges.headline.${status}`);
  useAnnouncement(headline);

  return (
    <SummaryCard>
      <Column gap="md" align="center">
        {status === 'open' ? (
          <QrCode text={brCode} label={t('charges.qrCode')} />
        ) : (
          <IconTile name={icon} color={color} size={72} isRound />
        )}
        <Column gap="xs">
          <LargeAmount cents={amountCents} align="center" />
          {description !== '' && (
            <Text color="textSecondary" align="center">
              {description}
            </Text>
          )}
        </Column>
        <Badge label={headline} color={color} />
      </Column>
    </SummaryCard>
  );
}

function ChargeDetails({ charge: { transaction, pixKey, txid, createdAt } }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {transaction && <DetailRow label={t('charges.paidBy')} value={transaction.payer.name} />}
      {transaction && <DetailRow label={t('charges.paidAt')} value={formatDate(transaction.createdAt, 'dateTime')} />}
      <DetailRow label={t('charges.createdAt')} value={formatDate(createdAt, 'dateTime')} />
      <DetailRow label={t('transfer.key')} value={formatPixKey(pixKey)} />
      <DetailRow label={t('transfer.txid')} value={txid} />
    </ListCard>
  );
}
