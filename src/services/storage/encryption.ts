import { toByteArray } from "base64-js";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { createSerialQueue } from "../../shared/utils/createSerialQueue";

export interface TextCodec {
  encode(text: string): Promise<string>;
  decode(storedText: string): Promise<string>;
}

interface UserCodec extends TextCodec {
  encryptBytes(bytes: Uint8Array): Promise<Uint8Array>;
  decryptToBase64(storedBytes: Uint8Array): Promise<string>;
}

const codecsByUserId = new Map<string, UserCodec>();
// Two concurrent first writes would otherwise generate two keys.
const runKeyTask = createSerialQueue();

async function loadOrCreateKey(userId: string): Promise<AESEncryptionKey> {
  const { secureStore } = getDeviceAdapters();
  const secretName = `storageKey.${userId}`;
  const storedKey = await secureStore.getSecret(secretName);
  if (storedKey) return AESEncryptionKey.import(storedKey, "base64");

  const key = await AESEncryptionKey.generate();
  await secureStore.setSecret(secretName, await key.encoded("base64"));
  return key;
}

/** AES-256-GCM. The stored bytes are IV, ciphertext and tag; the stored text is their base64. */
function createUserCodec(key: AESEncryptionKey): UserCodec {
  return {
    async encode(text) {
      const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), key);
      return sealedData.combined("base64");
    },
    async decode(storedText) {
      // On Android, fromCombined accepts only bytes, although its type allows base64.
      const sealedData = AESSealedData.fromCombined(toByteArray(storedText));
      return new TextDecoder().decode(await aesDecryptAsync(sealedData, key));
    },
    encryptBytes: async (bytes) => (await aesEncryptAsync(bytes, key)).combined(),
    decryptToBase64: (storedBytes) =>
      aesDecryptAsync(AESSealedData.fromCombined(storedBytes), key, { output: "base64" }),
  };
}

/** Returns the codec for the key of `userId`. It rejects while the secure store does. */
export function loadUserCodec(userId: string): Promise<UserCodec> {
  return runKeyTask(async () => {
    const codec = codecsByUserId.get(userId) ?? createUserCodec(await loadOrCreateKey(userId));
    codecsByUserId.set(userId, codec);
    return codec;
  });
}
