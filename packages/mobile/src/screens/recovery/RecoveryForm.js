import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoveryContactStep } from './RecoveryContactStep';
import { RecoveryPasskeyStep } from './RecoveryPasskeyStep';
import { createRecovery } from '../../services/api/recoveries';
import { getDeviceAdapters } from '../../services/deviceAdapters';
import { loadRecovery, storeRecovery } from '../../stores/recoveryStore';
import { parseTaxId } from '../../utils/taxId';
import { DocumentStep } from '../onboarding/DocumentStep';
import { PasskeyRequirement } from '../onboarding/PasskeyRequirement';
import { StepFlow } from '../onboarding/StepFlow';
import { useEnrolment } from '../onboarding/useEnrolment';

const STEPS = [RecoveryContactStep, DocumentStep, RecoveryPasskeyStep];

async function storeAndSendRecovery(upload) {
  const { taxId, requestToken } = upload.fields;
  await storeRecovery({ taxId, requestToken });
  const progress = await createRecovery(upload);
  await storeRecovery({ taxId, requestToken, progress });
  await loadRecovery();
}

export function RecoveryForm({ initialTaxId = '' }) {
  const { t } = useTranslation();
  const sendRecovery = useEnrolment(storeAndSendRecovery);
  // A retry repeats its token, so the server returns the first request instead of creating another.
  const tokensByTaxId = useRef(new Map());

  async function submitValues(values, onProgress) {
    const taxId = parseTaxId(values.taxId).value;
    const requestToken = tokensByTaxId.current.get(taxId) ?? getDeviceAdapters().crypto.createUuid();
    tokensByTaxId.current.set(taxId, requestToken);
    const fields = { requestToken, phone: values.phone, document: values.photo.file };
    await sendRecovery(taxId, { fields, onProgress });
  }

  return (
    <PasskeyRequirement title={t('recovery.title')}>
      <StepFlow
        title={t('recovery.title')}
        steps={STEPS}
        initialValues={{ taxId: initialTaxId, phone: '', photo: null }}
        submitValues={submitValues}
      />
    </PasskeyRequirement>
  );
}
