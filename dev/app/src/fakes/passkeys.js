import { ExpectedError } from '@porteira/mobile/src/services/errors';

import { buildRegistration, generatePasskey, signAssertion } from './webAuthn';
import logins from '../../../logins.json';

const STORAGE_NAME = 'dev.passkeys';

/**
 * A software authenticator that produces real WebAuthn responses, so the server needs no bypass.
 * It holds the test logins and every passkey created on this device.
 */
export function createFakePasskeys({ secureStorage, localAuthentication }) {
  async function listCreatedPasskeys() {
    return JSON.parse(await secureStorage.getItem(STORAGE_NAME)) ?? [];
  }

  async function verifyUser() {
    const result = await localAuthentication.verifyUser('Porteira');
    if (result !== 'verified') {
      throw new ExpectedError(result === 'cancelled' ? 'passkeyCancelled' : 'passkeyUnsupported');
    }
  }

  return {
    isSupported: () => true,

    async createCredential({ options, taxId }) {
      await verifyUser();
      const passkey = generatePasskey(taxId, options.user.id);
      await secureStorage.setItem(STORAGE_NAME, JSON.stringify([passkey, ...(await listCreatedPasskeys())]));
      return buildRegistration(passkey, options.challenge);
    },

    async getAssertion({ options, taxId }) {
      const isAllowed = ({ credentialId }) => options.allowCredentials?.some(({ id }) => id === credentialId) ?? true;
      const passkeys = [...(await listCreatedPasskeys()), ...logins];
      const passkey = passkeys.find((candidate) => candidate.taxId === taxId && isAllowed(candidate));
      if (!passkey) {
        throw new ExpectedError('passkeyMissing');
      }
      await verifyUser();
      return signAssertion(passkey, options.challenge);
    },
  };
}
