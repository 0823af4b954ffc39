import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LotteryOrderSection } from './LotteryOrderSection';
import { VerificationSection } from './VerificationSection';
import { Button } from '../../../components/Button';
import { ListCard, SummaryCard } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { getDraw } from '../../../services/api/consortiums';
import { formatDate } from '../../../utils/dates';
import { formatPct } from '../../../utils/formatNumber';
import { DetailSkeleton } from '../skeletons';

const AWARD_ICONS = { bid: 'gavel', lottery: 'ticket-outline', paid_off: 'checkmark-done' };

export function DrawResultScreen({ route }) {
  const { t } = useTranslation();
  const { drawId } = route.params;
  const drawQuery = useCachedQuery(`draws/${drawId}`, () => getDraw(drawId));

  return (
    <Screen title={t('draws.resultTitle')} onRefresh={drawQuery.refetch}>
      <QueryBoundary query={drawQuery} skeleton={<DetailSkeleton />}>
        {(draw) => (
          <>
            {draw.ownQuotas.map((quota) => (
              <OwnResultCard key={quota.id} draw={draw} quota={quota} />
            ))}
            <AwardsSection draw={draw} />
            {draw.lotteryOrder.length > 0 && <LotteryOrderSection draw={draw} />}
            <VerificationSection draw={draw} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function getOutcome({ awards, lotteryOrder }, quotaNumber) {
  if (awards.some((award) => award.quotaNumber === quotaNumber)) {
    return 'awarded';
  }
  return lotteryOrder.includes(quotaNumber) ? 'notAwarded' : 'notEntered';
}

function OwnResultCard({ draw, quota: { id, number, bid } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outcome = getOutcome(draw, number);
  const isAwarded = outcome === 'awarded';

  return (
    <SummaryCard>
      <Column gap="sm" align="center">
        <IconTile
          name={isAwarded ? 'trophy-outline' : 'ticket-outline'}
          color={isAwarded ? 'accentText' : 'textSecondary'}
          size={64}
          isRound
        />
        <Text role="heading" variant="heading" align="center">
          {t(`draws.outcome.${outcome}`, { number })}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {`${draw.groupName} · ${formatDate(draw.drawAt)}`}
        </Text>
        {bid?.lossReason && (
          <Text color="textSecondary" align="center">
            {t(`draws.lossReason.${bid.lossReason}`, { pct: formatPct(bid.pct) })}
          </Text>
        )}
      </Column>
      {isAwarded && (
        <Button
          icon="ribbon-outline"
          label={t('letters.use')}
          onPress={() => navigation.navigate('CreditLetter', { quotaId: id })}
        />
      )}
    </SummaryCard>
  );
}

function AwardsSection({ draw: { awards, winningBidPct } }) {
  const { t } = useTranslation();
  return (
    <Section title={t('draws.awards')}>
      <ListCard>
        {awards.length === 0 && (
          <ListRow
            icon="hourglass-outline"
            title={t('draws.awardCount', { count: 0 })}
            subtitle={t('draws.noAwardsReason')}
          />
        )}
        {awards.map(({ quotaNumber, kind }) => (
          <ListRow
            key={quotaNumber}
            icon={AWARD_ICONS[kind]}
            title={t('quotas.number', { number: quotaNumber })}
            subtitle={t(`draws.awardKind.${kind}`, { pct: winningBidPct && formatPct(winningBidPct) })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
