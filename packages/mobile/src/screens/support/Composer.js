import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { useDraft } from './useDraft';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { fonts, radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { useIsOffline } from '../../stores/connectivityStore';
import { cleanText } from '../../utils/text';

const MAX_TEXT_LENGTH = 2_000;

export function Composer({ onSend }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const isOffline = useIsOffline();
  const draft = useDraft();
  const text = cleanText(draft.text);
  const isTooLong = text.length > MAX_TEXT_LENGTH;

  function sendDraft() {
    draft.clearText();
    onSend({ text });
  }

  return (
    <Column gap="sm">
      {isTooLong && <Notice tone="error" message={t('validation.tooLong', { maxLength: MAX_TEXT_LENGTH })} />}
      <Row align="flex-end">
        <TextInput
          multiline
          numberOfLines={draft.text ? undefined : 1}
          aria-label={t('support.messageLabel')}
          placeholder={t('support.placeholder')}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.6}
          value={draft.text}
          onChangeText={draft.setText}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          color="onAccent"
          label={t('support.send')}
          disabled={isOffline || !text || isTooLong}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 126,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.summaryCard,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    lineHeight: 20,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  sendButton: { borderRadius: radii.pill, backgroundColor: colors.accent },
}));
