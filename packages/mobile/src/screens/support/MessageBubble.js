import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../constants/theme';
import { useOpenLink } from '../../hooks/useOpenLink';
import { createThemedStyles } from '../../hooks/useTheme';

/** @param {{message: Partial<import('../../services/api/schema').SupportMessage>}} props */
export function MessageBubble({ message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openLink = useOpenLink();

  if (message.author === 'customer') {
    return (
      <Column style={[styles.bubble, styles.outgoing]}>
        <Text color="onAccent">{message.text}</Text>
      </Column>
    );
  }
  return (
    <Column gap="sm" style={[styles.bubble, styles.incoming]}>
      <Text variant="sectionLabel" color="accentText">
        {message.agentName ?? t('support.assistant')}
      </Text>
      <Text>{message.text}</Text>
      {message.link && (
        <Button variant="pill" label={message.linkLabel} onPress={() => openLink(message.link)} style={styles.link} />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radii.card },
  outgoing: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.accent },
  incoming: { borderBottomLeftRadius: spacing.xs, backgroundColor: colors.surfaceRaised },
  link: { alignSelf: 'flex-start', borderColor: colors.inputBorder },
}));
