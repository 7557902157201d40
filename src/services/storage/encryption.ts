import { toByteArray } from "base64-js";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { createSerialQueue } from "../../shared/utils/createSerialQueue";

export interface TextCodec {
  encode(text: string): Promise<string>;
  decode(storedText: string): Promise<string>;
}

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

/** AES-256-GCM. The stored text is base64 of IV, ciphertext and tag. */
function createEncryptingCodec(key: AESEncryptionKey): TextCodec {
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
  };
}

/** Returns a loader of the codec for the key of `userId`. It rejects while the secure store does. */
export function createCodecLoader(userId: string): () => Promise<TextCodec> {
  let codec: TextCodec | undefined;
  return async () =>
    codec ??
    runKeyTask(async () => (codec ??= createEncryptingCodec(await loadOrCreateKey(userId))));
}
