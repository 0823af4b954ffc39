import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PIX_KEY_ICONS } from './pixKeyIcons';
import { ConfirmAction } from '../../components/ConfirmAction';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { showToast } from '../../stores/toastStore';
import { formatPixKey } from '../../utils/pixKey';

/**
 * Confirms a change to a key with the passkey, and returns to Receive. A random key has no `value`
 * before it is created.
 */
export function PixKeyConfirmation({ title, pixKey: { type, value }, request, successMessage, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useConfirmedMutation({
    request,
    summary: { title, recipientKey: value },
    onSuccess() {
      showToast(successMessage);
      navigation.popTo('Receive');
    },
  });

  return (
    <Screen title={title} footer={<ConfirmAction mutation={mutation} />}>
      <Column gap="md" align="center" style={styles.headline}>
        <IconTile name={PIX_KEY_ICONS[type]} size={72} isRound />
        <Text variant="sectionLabel" color="accentText" align="center">
          {t(`pixKeys.type.${type}`)}
        </Text>
        <Text variant="heading" align="center" style={styles.value}>
          {value ? formatPixKey(value) : t('pixKeys.randomValue')}
        </Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { paddingVertical: spacing.lg },
  value: { alignSelf: 'stretch' },
});
