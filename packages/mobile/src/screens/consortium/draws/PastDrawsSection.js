import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { formatDate } from '../../../utils/dates';
import { formatPct } from '../../../utils/formatNumber';

export function PastDrawsSection({ draws }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('draws.past')}>
      <ListCard>
        {draws.map(({ id, drawAt, awardCount, winningBidPct }) => (
          <ListRow
            key={id}
            icon="ticket-outline"
            title={formatDate(drawAt)}
            subtitle={[
              t('draws.awardCount', { count: awardCount }),
              winningBidPct && t('draws.awardKind.bid', { pct: formatPct(winningBidPct) }),
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => navigation.navigate('DrawResult', { drawId: id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
