import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { getAnnotationKey, saveAnnotation } from './annotationCache';
import { ClassificationPicker } from './ClassificationPicker';
import { Card, ListCard } from '../../components/Card';
import { DestructiveAction } from '../../components/DestructiveAction';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { getAnnotation } from '../../services/api/cashBook';
import { useIsOffline } from '../../stores/connectivityStore';

/**
 * The cash book section of a receipt.
 * @param {{transaction: import('../../services/api/schema').Transaction}} props
 */
export function TransactionAnnotation({ transaction }) {
  const { t } = useTranslation();
  const detailQuery = useCachedQuery(getAnnotationKey(transaction.id), () => getAnnotation(transaction.id));
  const isReversal = transaction.status === 'reversed' || Boolean(transaction.reversedTransactionId);

  return (
    <Section title={t('cashBook.title')}>
      {isReversal && <Notice message={t('annotation.reversal')} />}
      {detailQuery.data ? (
        <AnnotationEditor key={transaction.id} transaction={transaction} detail={detailQuery.data} />
      ) : (
        <AnnotationFallback query={detailQuery} />
      )}
    </Section>
  );
}

/** Uses no error colour: on a receipt, that would suggest that the payment failed. */
function AnnotationFallback({ query }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline) {
    return <Notice icon="cloud-offline-outline" message={t('annotation.offline')} />;
  }
  if (query.error) {
    return (
      <Notice message={t('annotation.loadFailed')} action={{ label: t('annotation.reload'), onPress: query.refetch }} />
    );
  }
  return (
    <Skeleton>
      <ListSkeleton rowCount={2} />
    </Skeleton>
  );
}

function AnnotationEditor({ transaction, detail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { annotation, suggestion, properties } = detail;
  const documentName = clsx(
    annotation?.documentType && t(`annotation.documentTypes.${annotation.documentType}`),
    annotation?.documentNumber,
  );

  return (
    <>
      <Card>
        <ClassificationPicker
          amountCents={transaction.amountCents}
          annotation={annotation}
          suggestion={suggestion}
          properties={properties}
          onSave={(choice) => saveAnnotation(transaction.id, { ...annotation, ...choice })}
        />
      </Card>
      {annotation && (
        <>
          <ListCard>
            <ListRow
              icon="document-text-outline"
              title={t('annotation.document')}
              subtitle={documentName || t('annotation.documentHint')}
              onPress={() => navigation.navigate('AnnotationDocument', { transactionId: transaction.id, detail })}
            />
            {properties.length === 0 && (
              <ListRow
                icon="barn"
                title={t('properties.title')}
                subtitle={t('annotation.propertiesHint')}
                onPress={() => navigation.navigate('PropertyList')}
              />
            )}
          </ListCard>
          <DestructiveAction
            label={t('annotation.remove')}
            title={t('annotation.removeTitle')}
            message={t('annotation.removeMessage')}
            onConfirm={() => saveAnnotation(transaction.id, undefined)}
          />
        </>
      )}
    </>
  );
}
