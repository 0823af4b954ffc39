import i18next from 'i18next';

import { countDaysFromToday, formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/formatNumber';

export const TYPE_ICONS = {
  crop: 'sprout',
  livestock: 'cow',
  machinery: 'tractor-variant',
  transport: 'truck-outline',
  life: 'heart-outline',
};

const STAGE_COLORS = {
  draft: 'textSecondary',
  submitted: 'chartPrimary',
  quoted: 'accentText',
  quoteExpired: 'warning',
  accepted: 'chartPrimary',
  declined: 'negative',
  withdrawn: 'textSecondary',
  upcoming: 'chartPrimary',
  active: 'positive',
  expiring: 'warning',
  expired: 'textSecondary',
};

/**
 * Returns the proposal's status, refined by its quote, its policy and who closed it.
 * @returns {keyof typeof STAGE_COLORS}
 */
export function getStage({ status, quote, policy, declineReason }) {
  if (status === 'declined' && !declineReason) {
    return 'withdrawn';
  }
  if (quote?.isExpired) {
    return 'quoteExpired';
  }
  return policy?.status ?? status;
}

export function getBadgeProps(proposal) {
  const stage = getStage(proposal);
  return { label: i18next.t(`insurance.stage.${stage}`), color: STAGE_COLORS[stage] };
}

/** Says when a policy starts or ends, such as "Ends in 22 days". */
export function describePolicyPeriod({ quote, policy }) {
  return i18next.t(`insurance.period.${policy.status}`, {
    startDate: formatDate(quote.startDate),
    endDate: formatDate(quote.endDate),
    // A cached policy can be shown after its last day.
    count: Math.max(0, countDaysFromToday(quote.endDate)),
  });
}

/** Returns the `DetailRow` props of a quote's terms, other than the premium. */
export function listTermRows({ insurer, coverageCents, deductibleCents, startDate, endDate }) {
  const { t } = i18next;
  return [
    { label: t('insurance.terms.insurer'), value: insurer },
    { label: t('insurance.terms.coverage'), value: formatCents(coverageCents) },
    {
      label: t('insurance.terms.deductible'),
      value: deductibleCents ? formatCents(deductibleCents) : t('insurance.terms.noDeductible'),
    },
    {
      label: t('insurance.terms.period'),
      value: t('insurance.terms.dateRange', { startDate: formatDate(startDate), endDate: formatDate(endDate) }),
    },
  ];
}
