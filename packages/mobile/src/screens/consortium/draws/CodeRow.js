import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { copyText } from '../../../services/clipboard';

/** A hexadecimal code in blocks that are easy to compare. It is copied without the spaces. */
export function CodeRow({ label, code }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.row}>
      <Column isFlexible gap="xs">
        <Text color="textSecondary">{label}</Text>
        <Text variant="caption" weight="medium">
          {code.match(/.{1,8}/g).join(' ')}
        </Text>
      </Column>
      <IconButton
        icon="copy-outline"
        label={t('draws.copyCode', { label })}
        onPress={() => copyText(code)}
        style={styles.copyButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  copyButton: { marginRight: -spacing.md },
});
