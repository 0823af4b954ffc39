import i18next from 'i18next';

import { listTermRows } from './describeProposal';
import { formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/formatNumber';
import { formatTaxId, getTaxIdLabel } from '../../utils/taxId';

/**
 * @param {import('../../services/api/schema').InsuranceProposal} proposal An issued proposal.
 * @param {import('../../services/api/schema').SessionCustomer} customer
 * @returns {import('../../services/pdf').BankDocument}
 */
export function buildPolicyDocument({ id, type, fieldRows, premiumCents, quote, policy, issuedAt }, customer) {
  const { t } = i18next;
  return {
    title: t('insurance.policy.documentTitle', { number: policy.number }),
    subtitle: t('insurance.policy.documentSubtitle', {
      type: t(`insurance.types.${type}.title`),
      date: formatDate(issuedAt),
    }),
    // A policy number can hold characters that a file name cannot.
    fileName: t('insurance.policy.fileName', { suffix: id.slice(-8) }),
    sections: [
      {
        title: t('insurance.policy.holder'),
        rows: [
          { label: t('receipt.name'), value: customer.legalName },
          { label: getTaxIdLabel(customer.taxId), value: formatTaxId(customer.taxId) },
        ],
      },
      { title: t('insurance.subject'), rows: fieldRows },
      {
        title: t('insurance.terms.title'),
        rows: [...listTermRows(quote), { label: t('insurance.terms.premium'), value: formatCents(premiumCents) }],
      },
      { title: t('insurance.terms.coveredRisks'), paragraphs: [quote.coveredRisks.join(' · ')] },
      {
        title: t('insurance.policy.afterLoss'),
        paragraphs: [t(`insurance.types.${type}.claimAdvice`), t('insurance.policy.disclaimer')],
      },
    ],
    reference: { label: t('insurance.policy.number'), value: policy.number },
  };
}
