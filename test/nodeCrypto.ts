/** The part of expo-crypto that the app uses, with real AES-GCM from Node. */
import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

export { randomUUID } from "node:crypto";

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

function encodeBytes(bytes: Buffer, encoding?: "base64") {
  return encoding ? bytes.toString(encoding) : new Uint8Array(bytes);
}

function wrapKey(bytes: Buffer) {
  return { bytes, encoded: async () => bytes.toString("base64") };
}

export const AESEncryptionKey = {
  generate: async () => wrapKey(randomBytes(32)),
  import: async (base64: string) => wrapKey(Buffer.from(base64, "base64")),
};

export const AESSealedData = { fromCombined: (bytes: Uint8Array) => bytes };

export async function aesEncryptAsync(plaintext: Uint8Array, key: { bytes: Buffer }) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv("aes-256-gcm", key.bytes, iv);
  const combined = Buffer.concat([
    iv,
    cipher.update(plaintext),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
  return { combined: async (encoding?: "base64") => encodeBytes(combined, encoding) };
}

export async function aesDecryptAsync(
  combined: Uint8Array,
  key: { bytes: Buffer },
  options?: { output: "base64" },
) {
  const decipher = createDecipheriv("aes-256-gcm", key.bytes, combined.subarray(0, IV_LENGTH));
  decipher.setAuthTag(combined.subarray(-TAG_LENGTH));
  const ciphertext = combined.subarray(IV_LENGTH, -TAG_LENGTH);
  return encodeBytes(
    Buffer.concat([decipher.update(ciphertext), decipher.final()]),
    options?.output,
  );
}
