import i18next from 'i18next';

import { formatDate } from '../../../utils/dates';

export const DISBURSEMENT_ICONS = {
  requested: { icon: 'time-outline', iconColor: 'warning' },
  approved: { icon: 'hourglass-outline', iconColor: 'accentText' },
  paid: { icon: 'checkmark', iconColor: 'positive' },
  refused: { icon: 'close', iconColor: 'negative' },
};

const TIMELINE_STATES = {
  requested: { sent: 'done', review: 'current', payment: 'upcoming' },
  approved: { sent: 'done', review: 'done', payment: 'current' },
  paid: { sent: 'done', review: 'done', payment: 'done' },
  refused: { sent: 'done', refusal: 'failed' },
};

/** Returns the steps of a disbursement's `StatusTimeline`. */
export function listDisbursementSteps({ status, createdAt, refusalReason }) {
  const subtitles = {
    sent: formatDate(createdAt, 'dateTime'),
    review: status === 'requested' ? i18next.t('disbursements.reviewHint') : undefined,
    payment: status === 'approved' ? i18next.t('disbursements.fundsHint') : undefined,
    refusal: refusalReason,
  };
  return Object.entries(TIMELINE_STATES[status]).map(([step, state]) => ({
    title: i18next.t(`disbursements.step.${step}`),
    subtitle: subtitles[step],
    state,
  }));
}
