import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorNotice } from './ErrorNotice';
import { useAction } from '../hooks/useAction';
import { sharePdf } from '../services/pdf';

/**
 * A button that shares a document as a PDF, with its failure above it and `children` beside it.
 * @param {{document: import('../services/pdf').BankDocument}} props
 */
export function SharePdfActions({ document, children }) {
  const { t } = useTranslation();
  const share = useAction(() => sharePdf(document));
  return (
    <>
      <ErrorNotice error={share.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('common.sharePdf')}
          isLoading={share.isRunning}
          onPress={share.run}
        />
        {children}
      </ButtonRow>
    </>
  );
}
