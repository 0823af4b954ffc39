import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { StatusCard } from '../../components/StatusCard';
import { StatusTimeline } from '../../components/StatusTimeline';
import { formatDate } from '../../utils/dates';
import { formatPhone } from '../../utils/phone';

/** @param {{application: import('../../services/api/schema').AccountApplication}} props */
export function ApplicationStatusCard({ application }) {
  const { t } = useTranslation();
  const { customer, phone, submittedAt, rejectionReason } = application;

  if (customer.status === 'rejected') {
    return (
      <StatusCard
        icon="document-text-outline"
        color="warning"
        title={t('application.rejected.title')}
        message={t('application.rejected.message')}
      >
        <Notice tone="warning" title={t('application.rejected.reason')} message={rejectionReason} />
      </StatusCard>
    );
  }

  const steps = [
    {
      state: 'done',
      title: t('application.pending.received'),
      subtitle: t('common.brasiliaTime', { time: formatDate(submittedAt, 'dayMonthTime') }),
    },
    {
      state: 'current',
      title: t('application.pending.review'),
      subtitle: t('application.pending.reviewHint', { phone: formatPhone(phone) }),
    },
    { state: 'upcoming', title: t('application.pending.open'), subtitle: t('application.pending.openHint') },
  ];
  return (
    <StatusCard
      icon="hourglass-outline"
      title={t('application.pending.title')}
      message={t('application.pending.message')}
    >
      <StatusTimeline steps={steps} />
    </StatusCard>
  );
}
