import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';

// The 12 bytes of the IV are exactly 16 characters of base64.
const IV_CHARACTER_COUNT = 16;
const TAG_BYTE_COUNT = 16;

/** Keys are base64 AES-256 keys. Ciphertext is the base64 of the IV, the AES-GCM output and the tag. */
export const crypto = {
  createUuid: () => randomUUID(),

  hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),

  async generateKey() {
    return (await AESEncryptionKey.generate()).encoded('base64');
  },

  async encryptText(text, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), key);
    return sealedData.combined('base64');
  },

  async decryptText(ciphertext, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    // On Android, fromCombined does not accept base64.
    const sealedData = AESSealedData.fromParts(
      ciphertext.slice(0, IV_CHARACTER_COUNT),
      ciphertext.slice(IV_CHARACTER_COUNT),
      TAG_BYTE_COUNT,
    );
    return new TextDecoder().decode(await aesDecryptAsync(sealedData, key));
  },
};
