import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { BackButton } from '../../components/ScreenHeader';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useOpenLink } from '../../hooks/useOpenLink';

const MAX_FONT_SCALE = 1.4;

/** Says who is answering, once `conversation` has loaded. */
export function SupportHeader({ conversation }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Row gap="xs" style={styles.header}>
      <BackButton />
      <IconTile name="headset-outline" size={40} />
      <Column isFlexible style={styles.titles}>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('support.title')}
        </Text>
        {conversation && (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t(`support.status.${conversation.status}`, { name: conversation.agentName })}
          </Text>
        )}
      </Column>
      <IconButton icon="business-outline" label={t('support.partners')} onPress={() => openLink('partners')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: spacing.xs },
  titles: { paddingLeft: spacing.sm },
});
