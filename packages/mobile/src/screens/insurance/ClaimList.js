import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CLAIM_EVENT_ICONS } from './claimEventIcons';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatDate } from '../../utils/dates';

/** The claim notices of a policy. */
export function ClaimList({ proposal: { type, policy } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('insurance.claim.listTitle')}>
      <ListCard>
        {policy.claims.map((claim) => (
          <ListRow
            key={claim.id}
            icon={CLAIM_EVENT_ICONS[claim.event]}
            title={t(`insurance.claim.events.${claim.event}`)}
            subtitle={formatDate(claim.eventDate)}
            trailing={
              claim.forwardedAt ? (
                <Badge label={t('insurance.claim.forwarded')} color="positive" />
              ) : (
                <Badge label={t('insurance.claim.received')} color="chartPrimary" />
              )
            }
            onPress={() => navigation.navigate('InsuranceClaim', { type, claim })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
