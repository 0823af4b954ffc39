import { useTranslation } from 'react-i18next';

import { getPeriodDates, getPeriodName } from './period';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SubmitAction } from '../../components/SubmitAction';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { exportCashBook } from '../../services/api/cashBook';
import { shareExportFile } from '../../services/exportFile';

export function ExportSheet({ isVisible, period, unclassifiedCount, onClose }) {
  const { t } = useTranslation();
  const share = useAction(async () => {
    const dates = getPeriodDates(period);
    const text = await exportCashBook(dates);
    await shareExportFile({ text, format: 'csv', fileName: t('cashBook.export.fileName', dates) });
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('cashBook.export.title')}
      onClose={onClose}
      footer={<SubmitAction action={share} icon="share-outline" label={t('cashBook.export.submit')} />}
    >
      <ListRow icon="document-text-outline" title={getPeriodName(period)} subtitle={t('cashBook.export.format')} />
      <Text color="textSecondary">{t('cashBook.export.draft')}</Text>
      {period.kind === 'crop' && <Notice message={t('cashBook.export.cropYear')} />}
      {unclassifiedCount > 0 && (
        <Notice tone="warning" message={t('cashBook.export.unclassified', { count: unclassifiedCount })} />
      )}
    </BottomSheet>
  );
}
