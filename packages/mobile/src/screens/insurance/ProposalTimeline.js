import i18next from 'i18next';
import { useTranslation } from 'react-i18next';

import { getStage } from './describeProposal';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { StatusTimeline } from '../../components/StatusTimeline';
import { formatDate } from '../../utils/dates';

/** The steps that a proposal has passed, then its decline or the steps still to come. */
export function ProposalTimeline({ proposal }) {
  const { t } = useTranslation();
  return (
    <Section title={t('insurance.timeline.title')}>
      <Card>
        <StatusTimeline steps={listSteps(proposal)} />
      </Card>
    </Section>
  );
}

function listSteps(proposal) {
  const stepTimes = Object.entries({
    submitted: proposal.submittedAt,
    quoted: proposal.quote?.createdAt,
    accepted: proposal.acceptedAt,
    issued: proposal.issuedAt,
  });
  const pastSteps = stepTimes.filter(([, time]) => time).map(([name, time]) => buildPastStep(name, time, 'done'));
  if (proposal.declinedAt) {
    return [...pastSteps, buildPastStep(getStage(proposal), proposal.declinedAt, 'failed')];
  }
  if (proposal.quote?.isExpired) {
    return [...pastSteps, { title: i18next.t('insurance.timeline.quoteExpired'), state: 'failed' }];
  }
  const futureSteps = stepTimes.slice(pastSteps.length).map(([name], index) => ({
    title: i18next.t(`insurance.timeline.future.${name}`),
    state: index === 0 ? 'current' : 'upcoming',
  }));
  return [...pastSteps, ...futureSteps];
}

function buildPastStep(name, time, state) {
  const subtitle = i18next.t('common.brasiliaTime', { time: formatDate(time, 'dateTime') });
  return { title: i18next.t(`insurance.timeline.past.${name}`), subtitle, state };
}
