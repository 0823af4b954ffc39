import { useTranslation } from 'react-i18next';

import { ChargeRow } from './ChargeRow';
import { PixKeyList } from './PixKeyList';
import { useReceivingQuery } from './queries';
import { WireAccountDetails } from './WireAccountDetails';
import { Button } from '../../components/Button';
import { ListCard, SummaryCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ListSkeleton, SummarySkeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';

export function ReceiveScreen({ navigation }) {
  const { t } = useTranslation();
  const receivingQuery = useReceivingQuery({ isPolling: true });
  const addKey = () => navigation.navigate('PixKeyType');
  const skeleton = (
    <>
      <SummarySkeleton contentHeight={52} />
      <ListSkeleton rowCount={3} />
    </>
  );

  return (
    <Screen title={t('receive.title')} onRefresh={receivingQuery.refetch}>
      <QueryBoundary query={receivingQuery} skeleton={skeleton}>
        {({ keys, recentCharges, wireAccount }) => (
          <>
            {keys.length === 0 ? (
              <MainActionCard
                icon="key-outline"
                title={t('pixKeys.none')}
                message={t('pixKeys.noneHint')}
                action={{ label: t('pixKeys.add'), onPress: addKey }}
              />
            ) : (
              <>
                <MainActionCard
                  icon="qr-code-outline"
                  title={t('charges.invitation')}
                  message={t('charges.invitationHint')}
                  action={{ label: t('charges.create'), onPress: () => navigation.navigate('ChargeForm', { keys }) }}
                />
                <Section title={t('pixKeys.title')} actionLabel={t('pixKeys.add')} onAction={addKey}>
                  <PixKeyList keys={keys} onDelete={(pixKey) => navigation.navigate('PixKeyDelete', { pixKey })} />
                </Section>
              </>
            )}
            {recentCharges.length > 0 && (
              <Section
                title={t('charges.title')}
                actionLabel={t('charges.seeAll')}
                onAction={() => navigation.navigate('ChargeList')}
              >
                <ListCard>
                  {recentCharges.map((charge) => (
                    <ChargeRow key={charge.id} charge={charge} />
                  ))}
                </ListCard>
              </Section>
            )}
            <Section title={t('receive.byWire')}>
              <WireAccountDetails account={wireAccount} />
            </Section>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function MainActionCard({ icon, title, message, action }) {
  return (
    <SummaryCard>
      <Row>
        <IconTile name={icon} size={52} />
        <Column isFlexible>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      <Button requiresConnection {...action} />
    </SummaryCard>
  );
}
