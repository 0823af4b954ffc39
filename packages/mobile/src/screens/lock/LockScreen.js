import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { Button } from '../../components/Button';
import { EntryLayout } from '../../components/EntryLayout';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { getDeviceAdapters } from '../../services/deviceAdapters';
import { describeError, ExpectedError } from '../../services/errors';
import { requireSignIn, useSessionStore } from '../../stores/sessionStore';

/** Makes Android's Back leave the app. It would otherwise close the screens hidden behind the lock. */
function useBackToExit() {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

/** Unlocking is local, so it works with no signal. It never authorizes a server operation. */
export function LockScreen() {
  const { t } = useTranslation();
  useBackToExit();

  const unlock = useAction(async () => {
    const result = await getDeviceAdapters().localAuthentication.verifyUser(t('lock.prompt'));
    if (result === 'failed') {
      throw new ExpectedError('unlockFailed');
    }
    if (result === 'verified') {
      useSessionStore.setState({ isLocked: false });
    }
  });

  const promptAtOnce = useEffectEvent(unlock.run);
  useEffect(() => {
    promptAtOnce();
  }, []);

  return (
    <EntryLayout message={t('lock.message')}>
      {unlock.error && <Notice tone="error" message={describeError(unlock.error)} />}
      <Button icon="lock-open-outline" label={t('lock.unlock')} isLoading={unlock.isRunning} onPress={unlock.run} />
      <Button variant="link" label={t('lock.signInAgain')} onPress={() => requireSignIn('requested')} />
    </EntryLayout>
  );
}
