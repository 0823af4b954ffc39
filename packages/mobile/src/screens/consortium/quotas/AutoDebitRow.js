import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { ConfirmAction } from '../../../components/ConfirmAction';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { buildAutoDebitRequest } from '../../../services/api/consortiums';
import { useIsOffline } from '../../../stores/connectivityStore';
import { showToast } from '../../../stores/toastStore';
import { formatCents } from '../../../utils/formatNumber';

/** The switch opens a sheet, in which the passkey confirms the change. */
export function AutoDebitRow({ quota }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const change = quota.isAutoDebitEnabled ? 'disable' : 'enable';
  const closeSheet = () => setIsSheetVisible(false);

  const mutation = useConfirmedMutation({
    request: buildAutoDebitRequest(quota.id, !quota.isAutoDebitEnabled),
    summary: { title: t(`autoDebit.${change}.title`) },
    onSuccess() {
      closeSheet();
      showToast(t('autoDebit.saved'));
    },
  });

  return (
    <>
      <SwitchRow
        icon="repeat-outline"
        title={t('autoDebit.title')}
        isOn={quota.isAutoDebitEnabled}
        disabled={isOffline}
        onChange={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t(`autoDebit.${change}.title`)}
        footer={<ConfirmAction mutation={mutation} />}
        onClose={closeSheet}
      >
        <Text color="textSecondary">
          {t(`autoDebit.${change}.message`, { amount: formatCents(quota.instalmentCents) })}
        </Text>
      </BottomSheet>
    </>
  );
}
