import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { signOut } from '../../services/session';

/** Asks first, because signing in again needs signal. */
export function SignOutButton() {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        icon="log-out-outline"
        label={t('profile.signOut.label')}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        action={{ variant: 'destructive', label: t('profile.signOut.confirm'), onPress: signOut }}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
