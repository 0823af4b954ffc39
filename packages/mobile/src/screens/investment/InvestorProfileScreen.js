import { useTranslation } from 'react-i18next';

import { RiskMeter } from './RiskMeter';
import { Button } from '../../components/Button';
import { Card, ListCard, SummaryCard } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SummarySkeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getInvestorSuitability } from '../../services/api/investments';
import { formatDate } from '../../utils/dates';

const PROFILE_ICONS = {
  conservative: 'shield-checkmark-outline',
  moderate: 'compass-outline',
  aggressive: 'trending-up-outline',
};

/** The current profile, explained. `route.params.orderParams` is the order that was waiting for it. */
export function InvestorProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const orderParams = route.params?.orderParams;
  const suitabilityQuery = useCachedQuery('investorSuitability', getInvestorSuitability);
  const hasProfile = Boolean(suitabilityQuery.data?.investorProfile);

  function openQuestionnaire() {
    navigation.navigate('InvestorQuestionnaire', { orderParams });
  }

  const footer = orderParams ? (
    <Button label={t('investorProfile.resumeOrder')} onPress={() => navigation.replace('OrderAmount', orderParams)} />
  ) : (
    <Button label={t('portfolio.browseProducts')} onPress={() => navigation.popTo('ProductList')} />
  );
  const introduction = (
    <EmptyState
      icon="compass-outline"
      title={t('investorProfile.introTitle')}
      message={t('investorProfile.introMessage')}
      action={{ label: t('investorProfile.start'), requiresConnection: true, onPress: openQuestionnaire }}
    />
  );

  return (
    <Screen title={t('investorProfile.title')} footer={hasProfile && footer}>
      <QueryBoundary
        query={suitabilityQuery}
        skeleton={<SummarySkeleton contentHeight={60} />}
        emptyState={introduction}
        isEmpty={() => !hasProfile}
      >
        {(suitability) => (
          <>
            <ProfileResult suitability={suitability} />
            <Button
              requiresConnection
              variant="secondary"
              icon="refresh"
              label={t('investorProfile.retake')}
              onPress={openQuestionnaire}
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function ProfileResult({ suitability: { investorProfile, maxRisk, assessment } }) {
  const { t } = useTranslation();
  return (
    <>
      <SummaryCard>
        <Row isWrapping>
          <IconTile name={PROFILE_ICONS[investorProfile]} size={52} isRound />
          <Column>
            <Text variant="sectionLabel" color="accentText">
              {t('investorProfile.yourProfile')}
            </Text>
            <Text role="heading" variant="title">
              {t(`investorProfile.profiles.${investorProfile}.name`)}
            </Text>
          </Column>
        </Row>
        <Text color="textSecondary">{t(`investorProfile.profiles.${investorProfile}.description`)}</Text>
      </SummaryCard>
      {assessment?.capReason && <Notice message={t(`investorProfile.capReasons.${assessment.capReason}`)} />}
      <Card>
        <RiskMeter
          risk={maxRisk}
          title={t('investorProfile.maxRisk', { risk: maxRisk })}
          message={t(`investorProfile.profiles.${investorProfile}.products`)}
        />
      </Card>
      {assessment && (
        <ListCard>
          <DetailRow label={t('investorProfile.score')} value={t('investorProfile.scoreValue', assessment)} />
          <DetailRow label={t('investorProfile.answeredOn')} value={formatDate(assessment.answeredAt)} />
        </ListCard>
      )}
    </>
  );
}
