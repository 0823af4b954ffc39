import { Passkey } from 'react-native-passkey';

import { ExpectedError } from '../services/errors';

const ERROR_KINDS = {
  UserCancelled: 'passkeyCancelled',
  NoCredentials: 'passkeyMissing',
  NotSupported: 'passkeyUnsupported',
  NoCreateOption: 'passkeyUnsupported',
};

async function runCeremony(requestCredential) {
  try {
    const credential = await requestCredential();
    // The library leaves out `type` and `rawId` on some platforms.
    return { ...credential, type: 'public-key', rawId: credential.rawId ?? credential.id };
  } catch (error) {
    throw new ExpectedError(ERROR_KINDS[error.error] ?? 'passkeyFailed');
  }
}

/** Options and credentials are in the WebAuthn JSON serialization. */
export const passkeys = {
  isSupported: () => Passkey.isSupported(),
  createCredential: ({ options }) => runCeremony(() => Passkey.create(options)),
  getAssertion: ({ options }) => runCeremony(() => Passkey.get(options)),
};
