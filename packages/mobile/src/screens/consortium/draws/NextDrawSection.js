import { useTranslation } from 'react-i18next';

import { CodeRow } from './CodeRow';
import { ListCard } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../utils/dates';

export function NextDrawSection({ group, commitment }) {
  const { t } = useTranslation();
  return (
    <Section title={t('draws.next')}>
      <ListCard>
        <DetailRow label={t('bids.cutoffInBrasilia')} value={formatDate(group.bidCutoffAt, 'dayMonthTime')} />
        <DetailRow label={t('draws.timeInBrasilia')} value={formatDate(group.nextDrawAt, 'dayMonthTime')} />
        <CodeRow label={t('draws.commitment')} code={commitment} />
      </ListCard>
      <Text variant="caption" color="textSecondary">
        {t('draws.commitmentHint')}
      </Text>
    </Section>
  );
}
