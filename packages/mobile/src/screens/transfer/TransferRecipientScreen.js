import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PixKeyEntry } from './PixKeyEntry';
import { WireOverview } from './WireOverview';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StepHeading } from '../../components/StepHeading';
import { SubmitAction } from '../../components/SubmitAction';
import { useFormAction } from '../../hooks/useFormAction';
import { resolvePix } from '../../services/api/transfers';
import { useIsOffline } from '../../stores/connectivityStore';

const TRANSFER_TYPES = ['pix', 'ted'];

export function TransferRecipientScreen({ navigation }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [transferType, setTransferType] = useState('pix');
  const pixForm = useForm({ defaultValues: { pixKeyOrBrCode: '' } });
  const submitPixKey = useFormAction(pixForm, async ({ pixKeyOrBrCode }) => {
    navigation.navigate('TransferAmount', { resolution: await resolvePix(pixKeyOrBrCode) });
  });

  const isPix = transferType === 'pix';
  const scanButton = (
    <IconButton
      icon="qr-code-outline"
      label={t('transfer.scanQrCode')}
      disabled={isOffline}
      onPress={() => navigation.navigate('BillScan')}
    />
  );
  const footer = isPix ? (
    <SubmitAction action={submitPixKey} label={t('common.continue')} />
  ) : (
    <Button
      requiresConnection
      icon="add"
      label={t('wire.newRecipient')}
      onPress={() => navigation.navigate('WireAccount')}
    />
  );

  return (
    <Screen title={t('transfer.title')} actions={isPix && scanButton} footer={footer}>
      <SegmentedControl
        label={t('transfer.typeLabel')}
        options={TRANSFER_TYPES.map((value) => ({ value, label: t(`transfer.type.${value}`) }))}
        value={transferType}
        onChange={setTransferType}
      />
      <StepHeading title={t('transfer.recipientQuestion')} />
      {isPix ? <PixKeyEntry form={pixForm} onSubmit={submitPixKey.run} /> : <WireOverview />}
    </Screen>
  );
}
