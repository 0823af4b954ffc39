import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';

/** Offers a person while the bot answers, and then shows the wait. */
export function HandoffBar({ status, onSend }) {
  const { t } = useTranslation();
  const handoff = useAction(() => onSend({ text: t('support.handoffText'), isHandoffRequest: true }));

  if (status === 'with_agent') {
    return null;
  }
  if (status === 'waiting') {
    return (
      <View style={styles.notice}>
        <Notice icon="time-outline" message={t('support.waiting')} />
      </View>
    );
  }
  return (
    <Button
      requiresConnection
      variant="link"
      icon="person-outline"
      label={t('support.talkToPerson')}
      isLoading={handoff.isRunning}
      onPress={handoff.run}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
  button: { marginTop: -spacing.md },
});
