import { useTranslation } from 'react-i18next';

import { describePolicyPeriod } from './describeProposal';
import { ProgressBar } from '../../components/ProgressBar';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { countDaysFromToday } from '../../utils/dates';

/** How much of a policy's period has passed. */
export function PolicyPeriod({ proposal }) {
  const { t } = useTranslation();
  const elapsedDayCount = 1 - countDaysFromToday(proposal.quote.startDate);
  const totalDayCount = elapsedDayCount + countDaysFromToday(proposal.quote.endDate);
  return (
    <Column gap="sm">
      <ProgressBar progress={elapsedDayCount / totalDayCount} label={t('insurance.policy.elapsedPeriod')} />
      <Text variant="caption" color="textSecondary">
        {describePolicyPeriod(proposal)}
      </Text>
    </Column>
  );
}
