import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeError } from '../../services/errors';

function DeliveryFailure({ error, onResend, onDiscard }) {
  const { t } = useTranslation();
  const reason = error ? describeError(error) : t('support.unconfirmed');
  useAnnouncement(reason);
  return (
    <Column style={styles.delivery}>
      <Text role="alert" variant="caption" color="negative" align="right">
        {reason}
      </Text>
      <Row isWrapping gap="xl" justify="flex-end">
        <Button variant="link" label={t('support.discard')} onPress={onDiscard} />
        <Button requiresConnection variant="link" icon="refresh" label={t('support.resend')} onPress={onResend} />
      </Row>
    </Column>
  );
}

/**
 * A row of chat-ui's list. It draws what belongs outside a bubble: a centred event, and the
 * delivery state, whose buttons a screen reader could not reach inside chat-ui's Pressable.
 */
export function MessageCell({ item, style, onLayout, children }) {
  const { t } = useTranslation();
  const { isEvent, delivery } = item.metadata ?? {};
  return (
    <View style={style} onLayout={onLayout}>
      {isEvent ? (
        <Text variant="caption" color="textSecondary" align="center" style={styles.event}>
          {item.text}
        </Text>
      ) : (
        <View>
          {children}
          {delivery?.status === 'sending' && (
            <Text variant="caption" color="textSecondary" align="right" style={styles.delivery}>
              {t('support.sending')}
            </Text>
          )}
          {delivery?.status === 'failed' && <DeliveryFailure {...delivery} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  event: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.lg },
  delivery: { paddingLeft: spacing.xxl, paddingRight: spacing.lg, paddingBottom: spacing.xs },
});
