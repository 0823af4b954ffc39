import { useRef } from 'react';

import { createEnrolmentChallenge } from '../../services/api/customers';
import { getDeviceAdapters } from '../../services/deviceAdapters';

async function createPasskey(taxId) {
  const { passkeys, deviceInfo } = getDeviceAdapters();
  const { challengeId, options } = await createEnrolmentChallenge(taxId);
  const credential = await passkeys.createCredential({ options, taxId });
  return { taxId, challengeId, credential: JSON.stringify(credential), deviceName: deviceInfo.getDeviceName() };
}

/**
 * Wraps an upload so that it also carries a new passkey for a tax ID. A retry sends the same
 * passkey, which lets the server recognize it; another is created only after the server refuses it.
 *
 * @param {(upload: import('../../services/api/upload').Upload) => Promise<unknown>} sendUpload
 */
export function useEnrolment(sendUpload) {
  const enrolmentsByTaxId = useRef(new Map());

  return async function sendWithPasskey(taxId, { fields, onProgress }) {
    const enrolment = enrolmentsByTaxId.current.get(taxId) ?? (await createPasskey(taxId));
    enrolmentsByTaxId.current.set(taxId, enrolment);
    try {
      return await sendUpload({ fields: { ...enrolment, ...fields }, onProgress });
    } catch (error) {
      if (error.code === 'passkey_enrolment_failed') {
        enrolmentsByTaxId.current.delete(taxId);
      }
      throw error;
    }
  };
}
