import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LargeAmount } from './Amount';
import { Button } from './Button';
import { DocumentSections } from './DocumentSections';
import { IconTile } from './IconTile';
import { Screen } from './Screen';
import { SharePdfActions } from './SharePdfActions';
import { Column } from './Stack';
import { Text } from './Text';
import { spacing } from '../constants/theme';
import { useScreenCaptureBlock } from '../hooks/useScreenCaptureBlock';

/**
 * A receipt that is hidden from screenshots and shared as a PDF. `lead` comes before the
 * document's sections and `children` after them; neither is printed.
 *
 * @param {{document: import('../services/pdf').BankDocument, icon?: string, iconColor?: string}} props
 */
export function ReceiptLayout({ document, icon = 'checkmark', iconColor = 'positive', lead, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useScreenCaptureBlock();

  const footer = (
    <SharePdfActions document={document}>
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </SharePdfActions>
  );

  return (
    <Screen title={t('common.receipt')} onClose={navigation.goBack} footer={footer}>
      <Column gap="xs" align="center" style={styles.headline}>
        <IconTile name={icon} color={iconColor} size={60} isRound />
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {document.title}
        </Text>
        {document.amountCents !== undefined && <LargeAmount cents={document.amountCents} align="center" />}
        {document.subtitle && (
          <Text variant="caption" color="textSecondary" align="center">
            {document.subtitle}
          </Text>
        )}
      </Column>
      {lead}
      <DocumentSections sections={document.sections} />
      {children}
      {document.reference && (
        <Text variant="caption" color="textSecondary" align="center" selectable>
          {`${document.reference.label}\n${document.reference.value}`}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { paddingBottom: spacing.sm },
  title: { marginTop: spacing.xs },
});
