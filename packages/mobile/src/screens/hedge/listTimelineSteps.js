import i18next from 'i18next';

import { formatDate } from '../../utils/dates';

function buildStep(name, state, subtitle) {
  return { title: i18next.t(`hedge.timeline.${name}`), state, subtitle };
}

function buildEventStep(name, time, state = 'done') {
  return buildStep(name, state, formatDate(time, 'dateTime'));
}

function listCompletedSteps({ requestedAt, quote, acceptedAt }) {
  return [
    buildEventStep('requested', requestedAt),
    quote && buildEventStep('quoted', quote.createdAt),
    acceptedAt && buildEventStep('accepted', acceptedAt),
  ].filter(Boolean);
}

function listFinalSteps({ status, quote, maturity, closedAt, declineReason }) {
  const settlementStep = buildStep('settlement', 'upcoming', formatDate(maturity));
  switch (status) {
    case 'requested':
      return [buildStep('quoting', 'current'), buildStep('acceptance', 'upcoming'), settlementStep];
    case 'quoted': {
      const deadline = i18next.t('hedge.timeline.deadline', { time: formatDate(quote.expiresAt, 'time') });
      return [buildStep('acceptance', 'current', deadline), settlementStep];
    }
    case 'accepted':
      return [{ ...settlementStep, state: 'current' }];
    case 'expired':
      return [buildEventStep('expired', quote.expiresAt, 'failed')];
    case 'settled':
      return [buildEventStep('settled', closedAt)];
    default:
      return [buildEventStep(declineReason ? 'declined' : 'cancelled', closedAt, 'failed')];
  }
}

/** @param {import('../../services/api/schema').HedgeRequest} hedge */
export function listTimelineSteps(hedge) {
  return [...listCompletedSteps(hedge), ...listFinalSteps(hedge)];
}
