import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describePixKey } from './describePixKey';
import { ConfirmAction } from '../../components/ConfirmAction';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { showToast } from '../../stores/toastStore';

/**
 * Confirms a change to a key with the passkey, and returns to Receive. A random key has no `value`
 * before it is created.
 */
export function PixKeyConfirmation({ title, pixKey, request, successMessage, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, typeName, keyText } = describePixKey(pixKey);
  const mutation = useConfirmedMutation({
    request,
    summary: { title, recipientKey: pixKey.value },
    onSuccess() {
      showToast(successMessage);
      navigation.popTo('Receive');
    },
  });

  return (
    <Screen title={title} footer={<ConfirmAction mutation={mutation} />}>
      <Column gap="md" align="center" style={styles.headline}>
        <IconTile name={icon} size={72} isRound />
        <Text variant="sectionLabel" color="accentText" align="center">
          {typeName}
        </Text>
        <Text variant="heading" align="center" style={styles.value}>
          {keyText ?? t('pixKeys.randomValue')}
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
