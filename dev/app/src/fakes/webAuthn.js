import { encodeCBOR } from '@levischuck/tiny-cbor';
import { p256 } from '@noble/curves/nist.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import { getRandomValues } from 'expo-crypto';

// The development server's relying party, whatever address the app reaches it at.
const RELYING_PARTY_ID = 'localhost';
const ORIGIN = 'http://localhost:8081';

// User present, user verified, backup eligible, backed up.
const ASSERTION_FLAGS = 0x01 | 0x04 | 0x08 | 0x10;
const ATTESTED_CREDENTIAL_FLAG = 0x40;

const { encode: encodeBytes, decode: decodeBytes } = base64urlnopad;

function buildClientData(type, challenge) {
  return utf8ToBytes(JSON.stringify({ type, challenge, origin: ORIGIN }));
}

function buildAuthenticatorData(flags) {
  const zeroCounter = new Uint8Array(4);
  return concatBytes(sha256(utf8ToBytes(RELYING_PARTY_ID)), Uint8Array.of(flags), zeroCounter);
}

function buildCredential({ credentialId }, response) {
  return { id: credentialId, rawId: credentialId, type: 'public-key', response };
}

/** Returns a new passkey in the format of logins.json. */
export function generatePasskey(taxId, userHandle) {
  const secretKey = p256.utils.randomSecretKey(getRandomValues(new Uint8Array(p256.lengths.seed)));
  const credentialId = encodeBytes(getRandomValues(new Uint8Array(16)));
  return { taxId, userHandle, credentialId, privateKeyJwk: { d: encodeBytes(secretKey) } };
}

export function signAssertion(passkey, challenge) {
  const clientData = buildClientData('webauthn.get', challenge);
  const authenticatorData = buildAuthenticatorData(ASSERTION_FLAGS);
  const signature = p256.sign(
    concatBytes(authenticatorData, sha256(clientData)),
    decodeBytes(passkey.privateKeyJwk.d),
    { format: 'der' },
  );
  return buildCredential(passkey, {
    clientDataJSON: encodeBytes(clientData),
    authenticatorData: encodeBytes(authenticatorData),
    signature: encodeBytes(signature),
    userHandle: passkey.userHandle,
  });
}

export function buildRegistration(passkey, challenge) {
  const point = p256.getPublicKey(decodeBytes(passkey.privateKeyJwk.d), false);
  // COSE_Key: key type EC2, algorithm ES256, curve P-256, X, Y.
  const publicKey = new Map().set(1, 2).set(3, -7).set(-1, 1).set(-2, point.slice(1, 33)).set(-3, point.slice(33));
  const credentialId = decodeBytes(passkey.credentialId);
  const emptyAaguid = new Uint8Array(16);
  const authenticatorData = concatBytes(
    buildAuthenticatorData(ASSERTION_FLAGS | ATTESTED_CREDENTIAL_FLAG),
    emptyAaguid,
    Uint8Array.of(0, credentialId.length),
    credentialId,
    encodeCBOR(publicKey),
  );
  return buildCredential(passkey, {
    clientDataJSON: encodeBytes(buildClientData('webauthn.create', challenge)),
    attestationObject: encodeBytes(
      encodeCBOR(new Map().set('fmt', 'none').set('attStmt', new Map()).set('authData', authenticatorData)),
    ),
  });
}
